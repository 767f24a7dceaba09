import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/**
 * A SELECT of `rows` for `insert(table).select(…)`. It binds one parameter for any row count,
 * whereas `values(rows)` binds one per cell and fails past 65,535 of them.
 */
export function selectJsonRows<Table extends PgTable>(
  table: Table,
  rows: Table["$inferSelect"][],
): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)})
    as json_rows(${sql.join(definitions, sql`, `)})`;
}
