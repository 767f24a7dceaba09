import { Command } from "commander";
import { z } from "zod";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { printJson } from "../../cli/output.js";
import { IssuanceService } from "../issuance.service.js";
import { getEmployeeId, loginArgument } from "./command-inputs.js";

function createDateParser(timeOfDay: string): (text: string) => Date {
  return createArgumentParser(z.iso.date().transform((date) => new Date(`${date}T${timeOfDay}Z`)));
}

export const command = new Command("certificate:issue")
  .description("issue a server-held certificate to an employee")
  .addArgument(loginArgument)
  .option(
    "--valid-from <YYYY-MM-DD>",
    "first day, UTC (default: now)",
    createDateParser("00:00:00"),
  )
  .option(
    "--valid-to <YYYY-MM-DD>",
    "last day, UTC (default: in 365 days)",
    createDateParser("23:59:59"),
  )
  .action((login: string, { validFrom, validTo }: { validFrom?: Date; validTo?: Date }) =>
    runInApplication(async (application) => {
      const employeeId = await getEmployeeId(application, login);
      const period = { notBefore: validFrom, notAfter: validTo };
      printJson(
        await application
          .get(IssuanceService)
          .issueServerCertificate(CLI_ACTOR, employeeId, period),
      );
    }),
  );
