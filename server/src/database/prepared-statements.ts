import type { SQL } from "drizzle-orm";
import { PgDialect, type PreparedQueryConfig } from "drizzle-orm/pg-core";
import type { QueryResult, QueryResultRow } from "pg";

import type { Executor } from "./database.js";
import { DRIZZLE_OPTIONS } from "./pooled-database.js";

type PlaceholderValues = Record<string, unknown>;
type Statement<Result> = (executor: Executor, values: PlaceholderValues) => Promise<Result>;

/**
 * A statement that is built and parsed once per connection. Drizzle binds a prepared query to the
 * session that built it, and a transaction runs in the session of its connection.
 */
export function defineStatement<Result>(
  prepareQuery: (executor: Executor) => { execute(values: PlaceholderValues): Promise<Result> },
): Statement<Result> {
  const queriesBySession = new WeakMap<object, ReturnType<typeof prepareQuery>>();
  return (executor, values) => {
    const query = queriesBySession.get(executor._.session) ?? prepareQuery(executor);
    queriesBySession.set(executor._.session, query);
    return query.execute(values);
  };
}

/** `defineStatement` for SQL that the query builder cannot express. `name` must be unique. */
export function defineSqlStatement<Row extends QueryResultRow>(
  name: string,
  statement: SQL,
): Statement<QueryResult<Row>> {
  type Config = PreparedQueryConfig & { execute: QueryResult<Row> };
  const query = new PgDialect(DRIZZLE_OPTIONS).sqlToQuery(statement);
  return defineStatement((executor) =>
    executor._.session.prepareQuery<Config>(query, undefined, name, false),
  );
}
