import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

export const employees = pgTable(
  "employees",
  {
    id: idColumn().primaryKey(),
    login: idColumn().notNull().unique(),
    name: text().notNull(),
    department: text().notNull(),
    position: text().notNull().default(""),
    active: boolean().notNull().default(true),
    /** Argon2id. At most one of the two hashes is set. */
    passwordHash: text(),
    /** SHA-256, which is enough for a random password that works once. */
    oneTimePasswordHash: text(),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.name, table.id)],
);

export type EmployeeRow = typeof employees.$inferSelect;
export type EmployeeProfile = Omit<
  EmployeeRow,
  "passwordHash" | "oneTimePasswordHash" | "createdAt"
>;
