import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { createOneTimePassword } from "../../auth/password-hashing.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printLine } from "../../cli/output.js";
import { readPasswordFile } from "../../cli/password-file.js";
import { loginSchema, newPasswordSchema } from "../../employees/employees.schemas.js";
import { AdministratorsService } from "../administrators.service.js";

async function readNewPassword(path: string): Promise<string> {
  const password = await readPasswordFile(path);
  const { error } = newPasswordSchema.safeParse(password);
  if (error) throw new Error(`The password in ${path} is refused: ${error.issues[0].message}`);
  return password;
}

export const command = new Command("admin:create")
  .description("create a console administrator and print a random password")
  .argument("<login>", "the administrator's login", createArgumentParser(loginSchema))
  .option("--password-file <file>", "use this file's first line as the password", resolveCallerPath)
  .option("--reset", "replace the password if the login exists")
  .action(
    async (login: string, { passwordFile, reset }: { passwordFile?: string; reset?: true }) => {
      const password = passwordFile ? await readNewPassword(passwordFile) : createOneTimePassword();
      await runInApplication(async (application) => {
        const service = application.get(AdministratorsService);
        if (reset && (await service.hasAdministrator(login)))
          await service.changePassword(login, password, CLI_ACTOR);
        else await service.createAdministrator(login, password, CLI_ACTOR);
      });
      if (!passwordFile) printLine(password);
    },
  );
