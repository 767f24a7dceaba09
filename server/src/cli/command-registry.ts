import type { Command } from "commander";

/** Only the command that is run gets imported, which keeps start-up short. */
export const COMMAND_LOADERS: Record<string, () => Promise<{ command: Command }>> = {
  migrate: () => import("../database/commands/migrate.command.js"),
  "api-key:create": () => import("../api-keys/commands/api-key-create.command.js"),
  "document:inspect": () => import("../formalized/commands/document-inspect.command.js"),
  "epoch:rotate": () => import("../organisation/commands/epoch-rotate.command.js"),
};
