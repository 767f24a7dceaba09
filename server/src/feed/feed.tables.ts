import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, primaryKey } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import type { SyncEntity } from "../sync/sync.schemas.js";

/** The feed that every employee reads. Any other feed id is an employee id. */
export const SHARED_FEED_ID = "*";

export const feedCounters = pgTable("feed_counters", {
  feedId: idColumn().primaryKey(),
  revision: bigint({ mode: "number" }).notNull(),
});

/** The latest change of each row in each feed. */
export const feedEntries = pgTable(
  "feed_entries",
  {
    feedId: idColumn().notNull(),
    entity: idColumn().$type<SyncEntity>().notNull(),
    entityId: idColumn().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
    isDeletion: boolean().notNull(),
    changedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    // feedId comes last, so that the planner never prefers this key to the revision index.
    primaryKey({ columns: [table.entityId, table.entity, table.feedId] }),
    index("feed_entries_revision_index").on(table.feedId, table.revision),
    index("feed_entries_tombstone_index")
      .on(table.changedAt)
      .where(sql`${table.isDeletion}`),
  ],
);
