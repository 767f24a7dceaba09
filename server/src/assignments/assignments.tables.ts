import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import { employees } from "../employees/employees.tables.js";
import type { AssignmentResult, AssignmentState } from "../tasks/tasks.schemas.js";
import { tasks } from "../tasks/tasks.tables.js";

export const assignments = pgTable(
  "assignments",
  {
    id: idColumn().primaryKey(),
    taskId: idColumn()
      .notNull()
      .references(() => tasks.id),
    performerId: idColumn()
      .notNull()
      .references(() => employees.id),
    /** The index in `tasks.performerIds`; a forwarded assignment keeps it. */
    stepIndex: integer().notNull(),
    /** The order of creation within the task, from 0. */
    sequenceNumber: integer().notNull(),
    state: text().$type<AssignmentState>().notNull(),
    result: text().$type<AssignmentResult>(),
    resultComment: text(),
    forwardedToId: idColumn(),
    isRead: boolean().notNull(),
    receivedAt: timestampColumn().notNull(),
    completedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex().on(table.taskId, table.sequenceNumber),
    index()
      .on(table.performerId)
      .where(sql`${table.state} <> 'completed'`),
  ],
);
export type AssignmentRow = typeof assignments.$inferSelect;
