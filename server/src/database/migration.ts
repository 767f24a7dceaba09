import { fileURLToPath } from "node:url";

import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import { organisation } from "../organisation/organisation.tables.js";
import { ADVISORY_LOCK_KEYS } from "./advisory-locks.js";
import { connectClient } from "./connection.js";
import { getErrorCode } from "./database-errors.js";

const MIGRATION_OPTIONS = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};
const MISSING_DATABASE = "3D000";
const MISSING_TABLE = "42P01";
const DUPLICATE_DATABASE_CODES = new Set<string | undefined>(["42P04", "23505"]);

async function createDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const name = pg.escapeIdentifier(decodeURI(maintenanceUrl.pathname.slice(1)));
  maintenanceUrl.pathname = "/postgres";
  const client = await connectClient(maintenanceUrl.href);
  try {
    await client.query(`create database ${name} template template0 encoding UTF8 locale 'C.UTF-8'`);
  } catch (error) {
    // Another process created it first.
    if (!DUPLICATE_DATABASE_CODES.has(getErrorCode(error))) throw error;
  } finally {
    await client.end();
  }
}

async function assertUnicodeLocale(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query("select 1 where lower('ДОГОВОР') = 'договор'");
  if (rowCount === 1) return;
  throw new Error(
    "The database's locale cannot fold Cyrillic case: create it with ENCODING UTF8 LOCALE 'C.UTF-8'.",
  );
}

/** Creates the database when it is missing and applies pending migrations. Safe to run in parallel. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl).catch(async (error: unknown) => {
    if (getErrorCode(error) !== MISSING_DATABASE) throw error;
    await createDatabase(databaseUrl);
    return connectClient(databaseUrl);
  });
  try {
    await client.query("select pg_advisory_lock($1)", [ADVISORY_LOCK_KEYS.migration]);
    await assertUnicodeLocale(client);
    const database = drizzle(client, { casing: "snake_case" });
    await migrate(database, MIGRATION_OPTIONS);
    await database.insert(organisation).values({}).onConflictDoNothing();
  } finally {
    await client.end();
  }
}

async function isMigrated(databaseUrl: string): Promise<boolean> {
  const client = await connectClient(databaseUrl);
  try {
    const { rowCount } = await client.query(
      "select 1 from drizzle.__drizzle_migrations where created_at = $1",
      [readMigrationFiles(MIGRATION_OPTIONS).at(-1)?.folderMillis],
    );
    if (rowCount === 0) return false;
    await assertUnicodeLocale(client);
    return true;
  } finally {
    await client.end();
  }
}

export async function assertDatabaseReady(databaseUrl: string): Promise<void> {
  const isReady = await isMigrated(databaseUrl).catch((error: unknown) => {
    const code = getErrorCode(error);
    if (code === MISSING_DATABASE || code === MISSING_TABLE) return false;
    throw error;
  });
  if (!isReady) throw new Error("The database is not migrated: run `npm run cli -- migrate`.");
}
