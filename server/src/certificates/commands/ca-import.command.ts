import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printLine } from "../../cli/output.js";
import { AuthoritiesService } from "../authorities.service.js";
import { passwordFileOption, readPkcs12File } from "./command-inputs.js";

export const command = new Command("ca:import")
  .description("import the CA that issues certificates from now on, and print its thumbprint")
  .argument("<file>", "PKCS #12 file with the CA's key and certificate", resolveCallerPath)
  .addOption(passwordFileOption)
  .action(async (path: string, { passwordFile }: { passwordFile?: string }) => {
    const authority = await readPkcs12File(path, passwordFile);
    printLine(
      await runInApplication((application) =>
        application.get(AuthoritiesService).addAuthority(CLI_ACTOR, authority),
      ),
    );
  });
