import { readFile } from "node:fs/promises";

import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printLine } from "../../cli/output.js";
import { isLicenceExpired } from "../licence-file.js";
import { LicencesService } from "../licences.service.js";

export const command = new Command("licence:install")
  .description("verify a licence file and make it the current licence")
  .argument("<file>", "the licence file", resolveCallerPath)
  .action(async (path: string) => {
    const text = await readFile(path, "utf8");
    const licence = await runInApplication((application) =>
      application.get(LicencesService).installLicence(text, CLI_ACTOR),
    );
    const validity = isLicenceExpired(licence) ? "EXPIRED at" : "valid until";
    printLine(
      `Installed the licence of ${licence.organisation}: ${licence.seats} seats, ${licence.providerLicences} provider licences, ${validity} ${licence.expiresAt}.`,
    );
  });
