import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";

import type { Database } from "./database.js";

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/**
 * Drizzle's own pool handling never releases a client whose BEGIN failed, so each PostgreSQL
 * restart could shrink the pool for good. This instance releases the client itself.
 */
export function createPooledDatabase(pool: Pool): Database {
  const database: Database = drizzle(pool, DRIZZLE_OPTIONS);
  database.transaction = async (runTransaction, options) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(runTransaction, options);
    } finally {
      client.release();
    }
  };
  return database;
}
