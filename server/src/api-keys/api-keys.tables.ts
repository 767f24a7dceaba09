import { pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

export const API_KEY_SCOPES = ["integration", "metrics"] as const;
export type ApiKeyScope = (typeof API_KEY_SCOPES)[number];

export const apiKeys = pgTable("api_keys", {
  id: idColumn().primaryKey(),
  name: text().notNull(),
  scope: text({ enum: API_KEY_SCOPES }).notNull(),
  keyHash: idColumn().notNull().unique(),
  createdAt: timestampColumn().notNull().defaultNow(),
  lastUsedAt: timestampColumn(),
  revokedAt: timestampColumn(),
});
