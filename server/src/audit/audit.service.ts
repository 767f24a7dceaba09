import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";

import type { Executor } from "../database/database.js";
import { defineSqlStatement } from "../database/prepared-statements.js";
import type { Actor } from "./actor.js";

export interface AuditEvent extends Actor {
  /** Subject and verb, such as `device.wipe`. */
  action: string;
  targetType: string;
  targetId: string | null;
  details?: Record<string, unknown>;
}

const insertEvents = defineSqlStatement(
  "insert_audit_events",
  sql`
    insert into audit_events (actor_type, actor_id, action, target_type, target_id, details)
    select "actorType", "actorId", action, "targetType", "targetId", coalesce(details, '{}')
    from json_to_recordset(${sql.placeholder("events")}) as event(
      "actorType" text, "actorId" text, action text, "targetType" text, "targetId" text, details jsonb
    )`,
);

/** Pass the transaction of the action, so that both commit or neither does. */
@Injectable()
export class AuditService {
  recordEvent(executor: Executor, event: AuditEvent): Promise<void> {
    return this.recordEvents(executor, [event]);
  }

  async recordEvents(executor: Executor, events: readonly AuditEvent[]): Promise<void> {
    if (events.length === 0) return;
    await insertEvents(executor, { events: JSON.stringify(events) });
  }
}
