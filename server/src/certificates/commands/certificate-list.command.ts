import { Command } from "commander";

import { runInApplication } from "../../cli/application-context.js";
import { printJson } from "../../cli/output.js";
import { CertificatesService } from "../certificates.service.js";
import { getEmployeeId, loginArgument } from "./command-inputs.js";

export const command = new Command("certificate:list")
  .description("print an employee's certificates as JSON")
  .addArgument(loginArgument)
  .action((login: string) =>
    runInApplication(async (application) => {
      const employeeId = await getEmployeeId(application, login);
      printJson(await application.get(CertificatesService).listCertificates(employeeId));
    }),
  );
