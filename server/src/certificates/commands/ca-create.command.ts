import { Command } from "commander";
import { z } from "zod";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { printLine } from "../../cli/output.js";
import { AuthoritiesService } from "../authorities.service.js";
import {
  AUTHORITY_VALIDITY_DAYS,
  createAuthority,
  createValidityPeriod,
} from "../certificate-issuing.js";
import { authorityNameSchema } from "../certificates.schemas.js";

const dayCountSchema = z.coerce.number().int().min(1).max(10_950);

export const command = new Command("ca:create")
  .description("create the CA that issues certificates from now on, and print its thumbprint")
  .argument("<name>", "the CA's common name", createArgumentParser(authorityNameSchema))
  .option(
    "--days <count>",
    "validity in days",
    createArgumentParser(dayCountSchema),
    AUTHORITY_VALIDITY_DAYS,
  )
  .action(async (commonName: string, { days }: { days: number }) => {
    const authority = await createAuthority({ commonName, ...createValidityPeriod(days) });
    printLine(
      await runInApplication((application) =>
        application.get(AuthoritiesService).addAuthority(CLI_ACTOR, authority),
      ),
    );
  });
