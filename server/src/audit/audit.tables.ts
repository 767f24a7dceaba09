import { bigint, index, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import type { Actor } from "./actor.js";

export const auditEvents = pgTable(
  "audit_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    occurredAt: timestampColumn().notNull().defaultNow(),
    actorType: text().$type<Actor["actorType"]>().notNull(),
    actorId: idColumn(),
    action: text().notNull(),
    targetType: text().notNull(),
    targetId: idColumn(),
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
  },
  (table) => [
    index("audit_events_occurred_at_index").on(table.occurredAt),
    index("audit_events_actor_index").on(table.actorId, table.id),
  ],
);
