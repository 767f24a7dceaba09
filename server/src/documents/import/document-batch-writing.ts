import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Transaction } from "../../database/database.js";
import { ProblemError } from "../../problems/problem-error.js";
import { type DocumentRow, documents } from "../documents.tables.js";

/** A row set passed as one JSON parameter, which has no limit on the number of rows. */
function createRowSet(table: PgTable, rows: Record<string, unknown>[]): SQL {
  const columns = Object.keys(getTableColumns(table)).map((key) => [key, toSnakeCase(key)]);
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(([key, name]) => [name, row[key]])),
  );
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

export async function insertNewRows(
  transaction: Transaction,
  table: PgTable,
  rows: { id: string }[],
): Promise<void> {
  const result = await transaction.execute<{ id: string }>(sql`
    insert into ${table} select * from ${createRowSet(table, rows)}
    on conflict (id) do nothing returning id`);
  const insertedIds = new Set(result.rows.map(({ id }) => id));
  const conflictingRow = rows.find(({ id }) => !insertedIds.has(id));
  if (conflictingRow) throw new ProblemError("id_conflict", `Id ${conflictingRow.id} is taken`);
}

export async function updateDocumentRows(
  transaction: Transaction,
  rows: DocumentRow[],
): Promise<void> {
  const assignments = Object.keys(getTableColumns(documents))
    .map((key) => sql.identifier(toSnakeCase(key)))
    .map((column) => sql`${column} = input.${column}`);
  await transaction.execute(sql`
    update ${documents} set ${sql.join(assignments, sql`, `)}
    from ${createRowSet(documents, rows)} as input where ${documents.id} = input.id`);
}
