import { type Placeholder, sql, type SQL, type SQLWrapper } from "drizzle-orm";

/** Like `inArray`, but with one parameter, so the 65,535-parameter limit does not apply. */
export function isAnyOf(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
