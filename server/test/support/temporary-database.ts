import { randomBytes } from "node:crypto";

import { connectClient } from "../../src/database/connection.js";

const SERVER_URL = process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432";

function buildDatabaseUrl(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** The address of a database that does not exist yet, on the server of DATABASE_URL. */
export function buildTemporaryDatabaseUrl() {
  return buildDatabaseUrl(`paraph_test_${randomBytes(8).toString("hex")}`);
}

export async function dropDatabase(databaseUrl: string) {
  const client = await connectClient(buildDatabaseUrl("postgres"));
  const name = new URL(databaseUrl).pathname.slice(1);
  await client.query(`drop database if exists ${name} with (force)`);
  await client.end();
}
