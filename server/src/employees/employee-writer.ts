import { Injectable } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { createOneTimePassword, hashOneTimePassword } from "../auth/password-hashing.js";
import type { WriteContext } from "../feed/write-context.js";
import { selectMatchingProfiles, writeProfiles } from "./employee-queries.js";
import type { EmployeeInput } from "./employees.schemas.js";
import { buildAuditEvents } from "./upsert-audit.js";
import { planUpsert } from "./upsert-plan.js";

export type EmployeesHandler = (context: WriteContext, employeeIds: string[]) => Promise<void>;

export interface IssuedPassword {
  id: string;
  login: string;
  name: string;
  oneTimePassword: string;
}

export interface UpsertResult {
  createdCount: number;
  updatedCount: number;
  issuedPasswords: IssuedPassword[];
}

/** The one path by which profiles change, with their feed entries, handlers and audit events. */
@Injectable()
export class EmployeeWriter {
  readonly deactivationHandlers: EmployeesHandler[] = [];
  readonly renameHandlers: EmployeesHandler[] = [];

  constructor(private readonly auditService: AuditService) {}

  async writeEmployees(
    context: WriteContext,
    inputs: readonly EmployeeInput[],
    actor: Actor,
    { issuesPasswords }: { issuesPasswords: boolean },
  ): Promise<UpsertResult> {
    const plan = planUpsert(inputs, await selectMatchingProfiles(context.transaction, inputs));
    const issuedPasswords = (issuesPasswords ? plan.createdProfiles : []).map(
      ({ id, login, name }) => {
        return { id, login, name, oneTimePassword: createOneTimePassword() };
      },
    );
    const hashesById = new Map(
      issuedPasswords.map(({ id, oneTimePassword }) => [id, hashOneTimePassword(oneTimePassword)]),
    );
    await writeProfiles(context.transaction, plan.changedProfiles, hashesById);
    for (const { id } of plan.changedProfiles)
      context.recordChange({ entity: "employees", id, employeeIds: "shared" });
    await runHandlers(this.renameHandlers, context, plan.renamedIds);
    await runHandlers(this.deactivationHandlers, context, plan.deactivatedIds);
    await this.auditService.recordEvents(context.transaction, buildAuditEvents(plan, actor));
    const createdCount = plan.createdProfiles.length;
    return {
      createdCount,
      updatedCount: plan.changedProfiles.length - createdCount,
      issuedPasswords,
    };
  }
}

async function runHandlers(
  handlers: EmployeesHandler[],
  context: WriteContext,
  employeeIds: string[],
): Promise<void> {
  if (employeeIds.length === 0) return;
  for (const handler of handlers) await handler(context, employeeIds);
}
