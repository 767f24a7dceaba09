import { pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

export const administrators = pgTable("administrators", {
  login: idColumn().primaryKey(),
  passwordHash: text().notNull(),
  createdAt: timestampColumn().notNull().defaultNow(),
});

export const administratorSessions = pgTable("administrator_sessions", {
  tokenHash: idColumn().primaryKey(),
  login: idColumn()
    .notNull()
    .references(() => administrators.login, { onDelete: "cascade" }),
  expiresAt: timestampColumn().notNull(),
});
