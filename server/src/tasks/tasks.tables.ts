import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import { employees } from "../employees/employees.tables.js";
import type { AttachmentRef, TaskKind, TaskRouting, TaskState } from "./tasks.schemas.js";

export const tasks = pgTable(
  "tasks",
  {
    id: idColumn().primaryKey(),
    parentTaskId: idColumn(),
    /** The first of `ancestorIds`, or `id` for a task without a parent. */
    rootTaskId: idColumn().notNull(),
    ancestorIds: text().array().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    kind: text().$type<TaskKind>().notNull(),
    routing: text().$type<TaskRouting>().notNull(),
    authorId: idColumn()
      .notNull()
      .references(() => employees.id),
    authorName: text().notNull(),
    performerIds: text().array().notNull(),
    deadline: timestampColumn(),
    attachmentRefs: jsonb().$type<AttachmentRef[]>().notNull(),
    state: text().$type<TaskState>().notNull(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.parentTaskId),
    index().on(table.rootTaskId),
    index()
      .using("gin", table.performerIds)
      .where(sql`${table.state} = 'inProgress'`),
  ],
);
export type TaskRow = typeof tasks.$inferSelect;

/** The author and everyone who has received an assignment. Rows are never deleted. */
export const taskParticipants = pgTable(
  "task_participants",
  {
    taskId: idColumn()
      .notNull()
      .references(() => tasks.id),
    employeeId: idColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.employeeId] }),
    index().on(table.employeeId),
  ],
);

/** `tasks.attachmentRefs`, indexed by the attached row. */
export const taskAttachments = pgTable(
  "task_attachments",
  {
    taskId: idColumn()
      .notNull()
      .references(() => tasks.id),
    kind: text().$type<AttachmentRef["kind"]>().notNull(),
    refId: idColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.kind, table.refId] }),
    index().on(table.refId),
  ],
);
