import { readFile } from "node:fs/promises";

import { Command, Option } from "commander";

import { CLI_ACTOR } from "../../audit/actor.js";
import { runInApplication } from "../../cli/application-context.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printJson } from "../../cli/output.js";
import { formatMessage } from "../../localization/message.js";
import { type Encoding, ENCODINGS } from "../csv-reader.js";
import { readEmployeeFile } from "../employee-file.js";
import type { RowError } from "../row-parser.js";

function formatRowError({ rowNumber, column, message }: RowError): string {
  return `Row ${rowNumber}${column && `, ${column}`}: ${formatMessage("en", message)}`;
}

export const command = new Command("employees:import")
  .description("add and update employees, and print the new ones' one-time passwords as JSON")
  .argument("<file>", "CSV or XLSX with the columns login, name and department", resolveCallerPath)
  .option("--dry-run", "print the parsed rows as JSON; needs no database")
  .addOption(
    new Option("--encoding <name>", "encoding of a CSV file").choices(ENCODINGS).default("utf-8"),
  )
  .action(async (path: string, { dryRun, encoding }: { dryRun?: true; encoding: Encoding }) => {
    const { rows, errors, ignoredColumns } = await readEmployeeFile(await readFile(path), encoding);
    if (errors.length > 0)
      throw new Error([...errors.map(formatRowError), "Nothing was imported."].join("\n"));
    if (ignoredColumns.length > 0)
      process.stderr.write(`Ignored columns: ${ignoredColumns.join(", ")}\n`);
    if (dryRun) return printJson(rows);

    // Imported here, so that a dry run does not load the application.
    const { EmployeesService } = await import("../../employees/employees.service.js");
    printJson(
      await runInApplication((application) =>
        application.get(EmployeesService).importEmployees(rows, CLI_ACTOR),
      ),
    );
  });
