import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Transaction } from "../../database/database.js";
import { selectJsonRows } from "../../database/json-rows.js";
import { type DocumentRow, documents } from "../documents.tables.js";

export async function updateDocumentRows(
  transaction: Transaction,
  rows: DocumentRow[],
): Promise<void> {
  const assignments = Object.keys(getTableColumns(documents)).map(
    (key) => sql`${sql.identifier(toSnakeCase(key))} = input.${sql.identifier(key)}`,
  );
  await transaction.execute(sql`
    update ${documents} set ${sql.join(assignments, sql`, `)}
    from (${selectJsonRows(documents, rows)}) as input where ${documents.id} = input.id`);
}
