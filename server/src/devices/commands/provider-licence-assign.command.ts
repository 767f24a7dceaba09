import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { printLine } from "../../cli/output.js";
import { DevicesService } from "../devices.service.js";

export const command = new Command("provider-licence:assign")
  .description("let a device sign with its own key")
  .argument("<device-id>", "an id from device:list")
  .action(async (deviceId: string) => {
    await runInApplication((application) =>
      application.get(DevicesService).setProviderLicence(deviceId, true, CLI_ACTOR),
    );
    printLine(`Device ${deviceId} has a provider licence.`);
  });
