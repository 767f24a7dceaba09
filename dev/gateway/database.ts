import { Client, escapeIdentifier } from "pg";

import { SetupError } from "../processes/setup-error";

export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/paraph_dev";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of another database on the server at `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

export async function queryServer<Row extends object>(
  text: string,
  values?: string[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: buildDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((cause: unknown) => {
    const reason = cause instanceof Error && cause.message ? ` (${cause.message})` : "";
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host}${reason}: start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
      { cause },
    );
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the database's object id, which changes when the database is created again. */
export async function ensureDatabase(databaseName: string): Promise<number> {
  const [database] = await queryServer<{ oid: number }>(
    "SELECT oid FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  if (database) return database.oid;
  // Search needs a locale that folds Cyrillic case.
  await queryServer(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'`,
  );
  return ensureDatabase(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
