import { boolean, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import type { Notification } from "./notifications.schemas.js";

export const notifications = pgTable(
  "notifications",
  {
    employeeId: idColumn().notNull(),
    id: idColumn().notNull(),
    event: text().$type<Notification["event"]>().notNull(),
    refKind: text().$type<Notification["refKind"]>().notNull(),
    refId: idColumn().notNull(),
    title: text().notNull(),
    body: text(),
    actorId: idColumn(),
    isRead: boolean().notNull(),
    receivedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.id] })],
);
export type NotificationRow = typeof notifications.$inferSelect;
