import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { printLine } from "../../cli/output.js";
import { DevicesService } from "../devices.service.js";

export const command = new Command("provider-licence:release")
  .description("take a device's provider licence back")
  .argument("<device-id>", "an id from device:list")
  .action(async (deviceId: string) => {
    await runInApplication((application) =>
      application.get(DevicesService).setProviderLicence(deviceId, false, CLI_ACTOR),
    );
    printLine(`Device ${deviceId} has no provider licence.`);
  });
