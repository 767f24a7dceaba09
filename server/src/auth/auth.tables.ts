import { integer, pgTable } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

export const signInCounters = pgTable("sign_in_counters", {
  /** Hashed, because people sometimes type their password as the login. */
  keyHash: idColumn().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});
