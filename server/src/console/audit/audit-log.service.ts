import { Injectable } from "@nestjs/common";
import { and, desc, eq, gte, lt, lte, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { auditEvents } from "../../audit/audit.tables.js";
import { Database } from "../../database/database.js";

const EXPORT_BATCH_SIZE = 2000;
const optionalDateSchema = z.iso
  .date()
  .refine((date) => date >= "1900")
  .optional()
  .catch(undefined);

export const auditFilterSchema = z.object({
  from: optionalDateSchema,
  to: optionalDateSchema,
  action: z.string().optional(),
  actorType: z
    .enum(["employee", "administrator", "integration", "cli", "system"])
    .optional()
    .catch(undefined),
  login: z.string().trim().toLowerCase().normalize().optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export type AuditEntry = typeof auditEvents.$inferSelect & {
  actorName: string;
  actorLogin: string;
  targetName: string;
};

const ACTOR_NAME = sql<string>`coalesce(case actor_type
  when 'employee' then (select name from employees where id = actor_id)
  when 'integration' then (select name from api_keys where id = actor_id)
  end, actor_id, '')`;

const ACTOR_LOGIN = sql<string>`coalesce(case actor_type
  when 'employee' then (select login from employees where id = actor_id)
  when 'administrator' then actor_id
  end, '')`;

/** A device is followed by its owner, unless the owner is the actor. */
const TARGET_NAME = sql<string>`coalesce(case target_type
  when 'employee' then (select name from employees where id = target_id)
  when 'device' then (select concat_ws(' · ', nullif(model, ''), case when actor_type <> 'employee' then name end)
    from devices join employees on employees.id = employee_id where devices.id = target_id)
  when 'task' then (select subject from tasks where id = target_id)
  when 'assignment' then details ->> 'subject'
  when 'document' then (select name from documents where id = target_id)
  when 'documentType' then (select name from document_types where id = target_id)
  when 'record' then (select title from directory_records where id = target_id)
  when 'apiKey' then (select name from api_keys where id = target_id)
  when 'certificate' then coalesce(details ->> 'owner', (select owner from certificates where thumbprint = target_id))
  end, target_id, '')`;

/** Events by an administrator with this login, and events by or about such an employee or their devices and certificates. */
function involvesLogin(login: string): SQL | undefined {
  const { actorType, actorId, targetType, targetId } = auditEvents;
  const employeeId = sql`(select id from employees where login = ${login})`;
  return or(
    and(eq(actorType, "administrator"), eq(actorId, login)),
    and(eq(actorType, "employee"), eq(actorId, employeeId)),
    and(eq(targetType, "employee"), eq(targetId, employeeId)),
    sql`target_type = 'device' and target_id in (select id from devices where employee_id = ${employeeId})`,
    sql`target_type = 'certificate' and target_id in (select thumbprint from certificates where employee_id = ${employeeId})`,
  );
}

@Injectable()
export class AuditLogService {
  constructor(private readonly database: Database) {}

  /** Newest first. Pages by id, so that a page costs the same at any depth. */
  async listEntries(
    { from, to, action, actorType, login }: AuditFilter,
    limit: number,
    beforeId?: number,
  ): Promise<AuditEntry[]> {
    const rows = await this.database
      .select({
        event: auditEvents,
        actorName: ACTOR_NAME,
        actorLogin: ACTOR_LOGIN,
        targetName: TARGET_NAME,
      })
      .from(auditEvents)
      .where(
        and(
          beforeId ? lt(auditEvents.id, beforeId) : undefined,
          from ? gte(auditEvents.occurredAt, new Date(`${from}T00:00`)) : undefined,
          to ? lte(auditEvents.occurredAt, new Date(`${to}T23:59:59.999`)) : undefined,
          action ? eq(auditEvents.action, action) : undefined,
          actorType ? eq(auditEvents.actorType, actorType) : undefined,
          login ? involvesLogin(login) : undefined,
        ),
      )
      .orderBy(desc(auditEvents.id))
      .limit(limit);
    return rows.map(({ event, ...names }) => ({ ...event, ...names }));
  }

  async *readBatches(filter: AuditFilter): AsyncGenerator<AuditEntry[]> {
    let entries = await this.listEntries(filter, EXPORT_BATCH_SIZE);
    while (entries.length > 0) {
      yield entries;
      entries = await this.listEntries(filter, EXPORT_BATCH_SIZE, entries.at(-1)?.id);
    }
  }
}
