import { createReadStream } from "node:fs";

import { Command } from "commander";

import { resolveCallerPath } from "../../cli/caller-path.js";
import { printJson } from "../../cli/output.js";
import { readFormalizedView } from "../formalized-reader.js";

export const command = new Command("document:inspect")
  .description("Print the structured view of an FNS or UBL file as JSON; needs no database")
  .argument("<file>", "XML file", resolveCallerPath)
  .action(async (filePath: string) => {
    printJson(await readFormalizedView(createReadStream(filePath)));
  });
