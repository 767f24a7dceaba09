import { getTableColumns, type Placeholder, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/**
 * A SELECT of `rows` for `insert(table).select(…)`. It binds one parameter for any row count,
 * whereas `values(rows)` binds one per cell and fails past 65,535 of them. A placeholder takes
 * the rows as JSON text.
 */
export function selectJsonRows<Table extends PgTable>(
  table: Table,
  rows: Table["$inferSelect"][] | Placeholder,
): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const parameter = Array.isArray(rows) ? JSON.stringify(rows) : rows;
  return sql`select * from json_to_recordset(${parameter})
    as json_rows(${sql.join(definitions, sql`, `)})`;
}
