import { z } from "zod";

import { recordInputSchema } from "../directories/record-input.schemas.js";
import { describeIssue } from "../localization/validation-messages.js";
import type { Encoding } from "./csv-reader.js";
import { rowProblems } from "./import-problems.messages.js";
import { type CellError, type ParsedRows, parseRows } from "./row-parser.js";
import type { Column } from "./table-header.js";
import { readTable } from "./table-reader.js";

const COLUMNS: Column[] = [
  { key: "title", aliases: ["наименование", "название", "name"], isRequired: true },
  { key: "id", aliases: ["идентификатор"], isRequired: false },
];

const recordRowSchema = recordInputSchema.omit({ directoryName: true }).partial({ id: true });
export type RecordRow = z.infer<typeof recordRowSchema>;

function parseRecord(values: Map<string, string>): RecordRow | CellError[] {
  const { id, title, ...fields } = Object.fromEntries(values);
  const { data, error } = recordRowSchema.safeParse({
    id: id || undefined,
    title: title.replaceAll(/\s+/g, " "),
    fields,
  });
  if (data) return data;
  return error.issues.map((issue) => ({
    key: String(issue.path.at(-1)),
    message: issue.path[0] === "id" ? rowProblems.invalidId : describeIssue(issue),
  }));
}

/** Every column but the title and the id becomes a field of the record. */
export async function readRecordFile(
  file: Buffer,
  encoding: Encoding,
): Promise<ParsedRows<RecordRow>> {
  return parseRows(await readTable(file, encoding, COLUMNS), {
    parseRow: parseRecord,
    getIdentity: ({ id, title }) => (id ? ["id", id] : ["title", title]),
    usesUnknownColumns: true,
  });
}
