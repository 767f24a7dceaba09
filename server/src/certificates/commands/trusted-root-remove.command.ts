import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { AuthoritiesService } from "../authorities.service.js";

export const command = new Command("trusted-root:remove")
  .description("refuse new signatures under a CA; stored ones keep their result")
  .argument("<thumbprint>", "the CA certificate's SHA-256, in hex")
  .action((thumbprint: string) =>
    runInApplication((application) =>
      application.get(AuthoritiesService).removeAuthority(CLI_ACTOR, thumbprint.toLowerCase()),
    ),
  );
