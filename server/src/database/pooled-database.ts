import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

import type { Database } from "./database.js";

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/**
 * Drizzle's own pool handling never releases a client whose BEGIN failed, so each PostgreSQL
 * restart could shrink the pool for good. This instance releases the client itself.
 */
export function createPooledDatabase(pool: Pool): Database {
  const database: Database = drizzle(pool, DRIZZLE_OPTIONS);
  // Each connection keeps its Drizzle instance, and with it its prepared statements.
  const instancesByClient = new WeakMap<PoolClient, Database>();
  database.transaction = async (runTransaction, options) => {
    const client = await pool.connect();
    try {
      const instance = instancesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      instancesByClient.set(client, instance);
      return await instance.transaction(runTransaction, options);
    } finally {
      client.release();
    }
  };
  return database;
}
