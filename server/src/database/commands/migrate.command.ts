import { Command } from "commander";

import { printLine } from "../../cli/output.js";
import { loadConfiguration } from "../../config/configuration.js";
import { migrateDatabase } from "../migration.js";

export const command = new Command("migrate")
  .description("create the database when it is missing and apply pending migrations")
  .action(async () => {
    await migrateDatabase(loadConfiguration().settings.DATABASE_URL);
    printLine("The database is up to date.");
  });
