import { pgTable, primaryKey } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

/** Never purged: a device may repeat an item after any time offline. */
export const outboxReceipts = pgTable(
  "outbox_receipts",
  {
    employeeId: idColumn().notNull(),
    itemId: idColumn().notNull(),
    /** Null when the item was cancelled before it arrived. */
    serverId: idColumn(),
    receivedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.itemId] })],
);
