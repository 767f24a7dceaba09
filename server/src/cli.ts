import "reflect-metadata";
import { Command } from "commander";

import { COMMAND_LOADERS } from "./cli/command-registry.js";
import { reportFailure } from "./cli/output.js";

async function runCommandLine(): Promise<void> {
  const program = new Command("cli").description("Administer the Paraph gateway");
  const requestedName = process.argv[2];
  const loaders = Object.hasOwn(COMMAND_LOADERS, requestedName)
    ? [COMMAND_LOADERS[requestedName]]
    : Object.values(COMMAND_LOADERS);
  for (const loadCommand of loaders) program.addCommand((await loadCommand()).command);
  await program.parseAsync();
}

await runCommandLine().catch(reportFailure);
