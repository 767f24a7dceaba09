import { Command, Option } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { createArgumentParser } from "../../cli/argument-parser.js";
import { printLine } from "../../cli/output.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import { ApiKeysService } from "../api-keys.service.js";
import { API_KEY_SCOPES, type ApiKeyScope } from "../api-keys.tables.js";

export const command = new Command("api-key:create")
  .description("create an API key and print it; it cannot be shown again")
  .argument("<name>", "who uses the key", createArgumentParser(createTextSchema(200).min(1)))
  .addOption(
    new Option("--scope <scope>", "what the key may call")
      .choices(API_KEY_SCOPES)
      .default("integration"),
  )
  .action(async (name: string, { scope }: { scope: ApiKeyScope }) => {
    const key = await runInApplication((application) =>
      application.get(ApiKeysService).createKey(name, scope, CLI_ACTOR),
    );
    printLine(key);
  });
