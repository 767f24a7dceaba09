import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { ProblemError } from "../problems/problem-error.js";
import type { Transaction } from "./database.js";
import { selectJsonRows } from "./json-rows.js";

/** Inserts rows under their senders' ids, and throws `id_conflict` if one of those is taken. */
export async function insertNewRows(
  transaction: Transaction,
  table: PgTable & { id: PgColumn },
  rows: { id: string }[],
): Promise<void> {
  if (rows.length === 0) return;
  const insertedRows = await transaction
    .insert(table)
    .select(selectJsonRows(table, rows))
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id });
  const insertedIds = new Set<unknown>(insertedRows.map(({ id }) => id));
  const conflictingRow = rows.find(({ id }) => !insertedIds.has(id));
  if (conflictingRow) throw new ProblemError("id_conflict", `id ${conflictingRow.id} is taken`);
}
