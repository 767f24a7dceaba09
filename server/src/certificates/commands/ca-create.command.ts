import { Command } from "commander";
import { z } from "zod";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { printLine } from "../../cli/output.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import { AuthoritiesService } from "../authorities.service.js";
import { createAuthority, createValidityPeriod } from "../certificate-issuing.js";

const dayCountSchema = z.coerce.number().int().min(1).max(10_950);

export const command = new Command("ca:create")
  .description("create the CA that issues certificates from now on, and print its thumbprint")
  .argument("<name>", "the CA's common name", createArgumentParser(createTextSchema(64).min(1)))
  .option("--days <count>", "validity in days", createArgumentParser(dayCountSchema), 3650)
  .action(async (commonName: string, { days }: { days: number }) => {
    const authority = await createAuthority({ commonName, ...createValidityPeriod(days) });
    printLine(
      await runInApplication((application) =>
        application.get(AuthoritiesService).addAuthority(CLI_ACTOR, authority),
      ),
    );
  });
