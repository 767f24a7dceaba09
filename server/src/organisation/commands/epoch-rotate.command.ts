import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { printLine } from "../../cli/output.js";
import { OrganisationService } from "../organisation.service.js";

export const command = new Command("epoch:rotate")
  .description("make every device download its data again; run it after restoring a backup")
  .action(async () => {
    await runInApplication((application) =>
      application.get(OrganisationService).rotateEpoch(CLI_ACTOR),
    );
    printLine("The epoch is rotated. Devices download their data again at their next sync.");
  });
