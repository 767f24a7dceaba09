import { readFile } from "node:fs/promises";

import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printLine } from "../../cli/output.js";
import { AuthoritiesService } from "../authorities.service.js";
import { readCertificateFile } from "../certificate-file.js";

export const command = new Command("trusted-root:add")
  .description("trust another CA's certificates, and print its thumbprint")
  .argument("<file>", "one CA certificate, PEM or DER", resolveCallerPath)
  .action(async (path: string) => {
    const root = readCertificateFile(await readFile(path));
    printLine(
      await runInApplication((application) =>
        application.get(AuthoritiesService).addAuthority(CLI_ACTOR, root),
      ),
    );
  });
