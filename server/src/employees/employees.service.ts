import { randomUUID } from "node:crypto";

import { Injectable, type OnModuleInit } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { createOneTimePassword, hashOneTimePassword } from "../auth/password-hashing.js";
import { acquireAdvisoryLock } from "../database/advisory-locks.js";
import { isAnyOf } from "../database/array-parameters.js";
import { Database } from "../database/database.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { sessions } from "../sessions/sessions.tables.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import {
  selectEmployees,
  selectMatchingProfiles,
  selectProfile,
  writeProfiles,
} from "./employee-queries.js";
import type { EmployeeInput } from "./employees.schemas.js";
import { hashInitialPasswords, writeInitialPasswords } from "./initial-passwords.js";
import { buildAuditEvents } from "./upsert-audit.js";
import { planUpsert } from "./upsert-plan.js";

type EmployeesHandler = (context: WriteContext, employeeIds: string[]) => Promise<void>;
export type EmployeeFields = Omit<EmployeeInput, "id" | "initialPassword">;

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

@Injectable()
export class EmployeesService implements OnModuleInit {
  private readonly deactivationHandlers: EmployeesHandler[] = [];
  private readonly renameHandlers: EmployeesHandler[] = [];

  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly rowLoaders: RowLoaderRegistry,
    private readonly sessionsService: SessionsService,
    private readonly auditService: AuditService,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("employees", (executor, _readerId, ids) =>
      selectEmployees(executor, ids),
    );
    this.registerDeactivationHandler((context, employeeIds) =>
      this.sessionsService.endSessions(context, isAnyOf(sessions.employeeId, employeeIds)),
    );
  }

  /** `handler` runs in the transaction that deactivates the employees, after their rows changed. */
  registerDeactivationHandler(handler: EmployeesHandler): void {
    this.deactivationHandlers.push(handler);
  }

  /** `handler` runs in the transaction that renames the employees, after their rows changed. */
  registerRenameHandler(handler: EmployeesHandler): void {
    this.renameHandlers.push(handler);
  }

  /** Matches rows by id. All of them apply, or none. */
  async upsertEmployees(inputs: readonly EmployeeInput[], actor: Actor): Promise<void> {
    const initialPasswords = await hashInitialPasswords(this.database, inputs);
    await this.runExclusively(async (context) => {
      await this.writeEmployees(context, inputs, actor, { issuesPasswords: false });
      await writeInitialPasswords(context.transaction, initialPasswords);
    });
  }

  /** Matches rows by login and gives each new employee a one-time password. */
  importEmployees(rows: readonly EmployeeFields[], actor: Actor): Promise<UpsertResult> {
    return this.runExclusively(async (context) => {
      const candidates = rows.map((row) => ({ ...row, id: randomUUID() }));
      const stored = await selectMatchingProfiles(context.transaction, candidates);
      const idsByLogin = new Map(stored.map(({ login, id }) => [login, id]));
      const inputs = candidates.map((row) => ({ ...row, id: idsByLogin.get(row.login) ?? row.id }));
      return this.writeEmployees(context, inputs, actor, { issuesPasswords: true });
    });
  }

  createEmployee(fields: EmployeeFields, actor: Actor): Promise<IssuedPassword> {
    return this.runExclusively(async (context) => {
      const inputs = [{ ...fields, id: randomUUID() }];
      const result = await this.writeEmployees(context, inputs, actor, { issuesPasswords: true });
      return result.issuedPasswords[0];
    });
  }

  /** `active: false` deactivates. `runFirst` shares the transaction, for reassigning open work. */
  updateEmployee(
    id: string,
    fields: Partial<EmployeeFields>,
    actor: Actor,
    runFirst?: (context: WriteContext) => Promise<unknown>,
  ): Promise<void> {
    return this.runExclusively(async (context) => {
      const profile = await selectProfile(context.transaction, id);
      await runFirst?.(context);
      await this.writeEmployees(context, [{ ...profile, ...fields }], actor, {
        issuesPasswords: false,
      });
    });
  }

  /** One writer at a time, so that the plan's view of ids and logins stays true. */
  private runExclusively<Result>(
    write: (context: WriteContext) => Promise<Result>,
  ): Promise<Result> {
    return this.changeFeed.runTransaction(async (context) => {
      await acquireAdvisoryLock(context.transaction, "employees");
      return write(context);
    });
  }

  private async writeEmployees(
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
