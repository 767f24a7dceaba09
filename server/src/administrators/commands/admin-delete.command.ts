import { Command } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { loginSchema } from "../../employees/employees.schemas.js";
import { AdministratorsService } from "../administrators.service.js";

export const command = new Command("admin:delete")
  .description("delete a console administrator and end their sessions")
  .argument("<login>", "the administrator's login", createArgumentParser(loginSchema))
  .action((login: string) =>
    runInApplication((application) =>
      application.get(AdministratorsService).deleteAdministrator(login, CLI_ACTOR),
    ),
  );
