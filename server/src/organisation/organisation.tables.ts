import { boolean, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../database/columns.js";

/** Exactly one row, which `migrate` creates. */
export const organisation = pgTable("organisation", {
  id: smallint().primaryKey().default(1),
  feedEpoch: uuid().notNull().defaultRandom(),
  backendVersion: text(),
  backendReportedAt: timestampColumn(),
  isAppLockRequired: boolean().notNull().default(false),
  licenceText: text(),
});
