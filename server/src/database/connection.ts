import pg from "pg";

import { isConnectionError } from "./database-errors.js";

export function createConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    application_name: "paraph-gateway",
  };
}

/** Opens one connection. When PostgreSQL is unreachable, the error says what to do. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(createConnectionOptions(databaseUrl));
  try {
    await client.connect();
    return client;
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    throw new Error(
      `PostgreSQL is unreachable at ${client.host}:${client.port}: start it, or set DATABASE_URL to a running server.`,
      { cause: error },
    );
  }
}
