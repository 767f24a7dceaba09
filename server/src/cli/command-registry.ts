import type { Command } from "commander";

/** Only the command that is run gets imported, which keeps start-up short. */
export const COMMAND_LOADERS: Record<string, () => Promise<{ command: Command }>> = {
  migrate: () => import("../database/commands/migrate.command.js"),
  "admin:create": () => import("../administrators/commands/admin-create.command.js"),
  "admin:delete": () => import("../administrators/commands/admin-delete.command.js"),
  "employees:import": () => import("../imports/commands/employees-import.command.js"),
  "licence:issue": () => import("../licences/commands/licence-issue.command.js"),
  "licence:install": () => import("../licences/commands/licence-install.command.js"),
  "device:list": () => import("../devices/commands/device-list.command.js"),
  "provider-licence:assign": () => import("../devices/commands/provider-licence-assign.command.js"),
  "provider-licence:release": () =>
    import("../devices/commands/provider-licence-release.command.js"),
  "api-key:create": () => import("../api-keys/commands/api-key-create.command.js"),
  "document:inspect": () => import("../formalized/commands/document-inspect.command.js"),
  "epoch:rotate": () => import("../organisation/commands/epoch-rotate.command.js"),
  "ca:create": () => import("../certificates/commands/ca-create.command.js"),
  "ca:import": () => import("../certificates/commands/ca-import.command.js"),
  "ca:export": () => import("../certificates/commands/ca-export.command.js"),
  "trusted-root:add": () => import("../certificates/commands/trusted-root-add.command.js"),
  "trusted-root:remove": () => import("../certificates/commands/trusted-root-remove.command.js"),
  "certificate:issue": () => import("../certificates/commands/certificate-issue.command.js"),
  "certificate:import": () => import("../certificates/commands/certificate-import.command.js"),
  "certificate:list": () => import("../certificates/commands/certificate-list.command.js"),
  "certificate:revoke": () => import("../certificates/commands/certificate-revoke.command.js"),
};
