import { Command } from "commander";

import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { printJson } from "../../cli/output.js";
import { loginSchema } from "../../employees/employees.schemas.js";
import { DevicesService } from "../devices.service.js";

export const command = new Command("device:list")
  .description("print the devices as JSON, newest first")
  .option("--login <login>", "only this employee's devices", createArgumentParser(loginSchema))
  .action(async (filter: { login?: string }) => {
    printJson(
      await runInApplication((application) => application.get(DevicesService).listDevices(filter)),
    );
  });
