import { Command } from "commander";
import { z } from "zod";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { printLine } from "../../cli/output.js";
import { sha256Schema } from "../../validation/common.schemas.js";
import { RevocationService } from "../revocation.service.js";

/** The app shows a thumbprint in upper case with spaces, and OpenSSL with colons. */
const thumbprintSchema = z
  .string()
  .transform((text) => text.replaceAll(/[\s:]/g, "").toLowerCase())
  .pipe(sha256Schema);

export const command = new Command("certificate:revoke")
  .description("revoke a certificate; signatures that were already confirmed stay valid")
  .argument("<thumbprint>", "SHA-256 thumbprint", createArgumentParser(thumbprintSchema))
  .action(async (thumbprint: string) => {
    await runInApplication((application) =>
      application.get(RevocationService).revokeCertificate(CLI_ACTOR, thumbprint),
    );
    printLine(`Revoked ${thumbprint}`);
  });
