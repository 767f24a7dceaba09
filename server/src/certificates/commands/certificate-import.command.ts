import { readFile } from "node:fs/promises";

import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printJson } from "../../cli/output.js";
import { readCertificateFile } from "../certificate-file.js";
import { IssuanceService } from "../issuance.service.js";
import {
  getEmployeeId,
  loginArgument,
  passwordFileOption,
  readPkcs12File,
} from "./command-inputs.js";

type ImportOptions = { passwordFile?: string; withoutKey?: true };

export const command = new Command("certificate:import")
  .description("register another CA's certificate to an employee")
  .addArgument(loginArgument)
  .argument("<file>", "PKCS #12 file with the key and certificate", resolveCallerPath)
  .addOption(passwordFileOption)
  .option(
    "--without-key",
    "the file is a PEM or DER certificate whose key is in a vendor's provider",
  )
  .action(async (login: string, path: string, { passwordFile, withoutKey }: ImportOptions) => {
    const credential = withoutKey
      ? readCertificateFile(await readFile(path))
      : await readPkcs12File(path, passwordFile);
    await runInApplication(async (application) => {
      const employeeId = await getEmployeeId(application, login);
      printJson(
        await application.get(IssuanceService).importCertificate(CLI_ACTOR, employeeId, credential),
      );
    });
  });
