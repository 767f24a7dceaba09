import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { eq, or } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import type { DirectoryRecord } from "../directories/directories.schemas.js";
import { directoryRecords } from "../directories/directories.tables.js";
import { bindValues } from "../localization/message.js";
import { rowProblems } from "./import-problems.messages.js";
import type { RecordRow } from "./record-file.js";
import type { NumberedRow, RowError } from "./row-parser.js";

type RecordPlan = { changedRecords: DirectoryRecord[]; createdCount: number; errors: RowError[] };

/** Matches rows by id, or by title where they have none. Fields that the file lacks are kept. */
export async function planRecords(
  executor: Executor,
  directoryName: string,
  rows: NumberedRow<RecordRow>[],
): Promise<RecordPlan> {
  const ids = rows.flatMap(({ row }) => row.id ?? []);
  const stored = await executor
    .select()
    .from(directoryRecords)
    .where(
      or(eq(directoryRecords.directoryName, directoryName), isAnyOf(directoryRecords.id, ids)),
    );
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const storedByTitle = new Map<string, DirectoryRecord | "ambiguous">();
  for (const record of stored)
    storedByTitle.set(record.title, storedByTitle.has(record.title) ? "ambiguous" : record);

  const plan: RecordPlan = { changedRecords: [], createdCount: 0, errors: [] };
  for (const { rowNumber, row } of rows) {
    const previous = row.id ? storedById.get(row.id) : storedByTitle.get(row.title);
    if (previous === "ambiguous") {
      plan.errors.push({ rowNumber, column: "", message: rowProblems.ambiguousTitle });
    } else if (previous && previous.directoryName !== directoryName) {
      plan.errors.push({
        rowNumber,
        column: "id",
        message: bindValues(rowProblems.foreignId, { directory: previous.directoryName }),
      });
    } else {
      const entries = Object.entries({ ...previous?.fields, ...row.fields });
      const fields = Object.fromEntries(entries.filter(([, value]) => value !== ""));
      if (previous?.title === row.title && isDeepStrictEqual(previous.fields, fields)) continue;
      plan.changedRecords.push({
        id: previous?.id ?? row.id ?? randomUUID(),
        directoryName,
        title: row.title,
        fields,
      });
      if (!previous) plan.createdCount += 1;
    }
  }
  return plan;
}
