import { type Column, type SQL, sql } from "drizzle-orm";
import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

/** By code point, Ё would sort before А and ё after я. */
export function getNameSortKey(name: Column): SQL {
  return sql`translate(${name}, 'Ёё', 'Ее')`;
}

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
  (table) => [index("employees_name_id_index").on(getNameSortKey(table.name), table.id)],
);

export type EmployeeRow = typeof employees.$inferSelect;
export type EmployeeProfile = Omit<
  EmployeeRow,
  "passwordHash" | "oneTimePasswordHash" | "createdAt"
>;
