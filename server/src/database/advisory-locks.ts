import { sql } from "drizzle-orm";

import type { Transaction } from "./database.js";

export const ADVISORY_LOCK_KEYS = {
  migration: 7301,
  licence: 7302,
  employees: 7303,
  taskImport: 7310,
  taskResults: 7311,
} as const;

/** Serialises transactions across instances. The lock ends with the transaction. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  name: keyof typeof ADVISORY_LOCK_KEYS,
): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCK_KEYS[name]})`);
}
