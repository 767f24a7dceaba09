import { randomUUID } from "node:crypto";

import { Injectable, type OnModuleInit } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { acquireAdvisoryLock } from "../database/advisory-locks.js";
import { isAnyOf } from "../database/array-parameters.js";
import { Database } from "../database/database.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { sessions } from "../sessions/sessions.tables.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import { matchByLogin, selectEmployees, selectProfile } from "./employee-queries.js";
import {
  EmployeeWriter,
  type EmployeesHandler,
  type IssuedPassword,
  type UpsertResult,
} from "./employee-writer.js";
import type { EmployeeFields, EmployeeInput } from "./employees.schemas.js";
import { hashInitialPasswords, writeInitialPasswords } from "./initial-passwords.js";

@Injectable()
export class EmployeesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly rowLoaders: RowLoaderRegistry,
    private readonly sessionsService: SessionsService,
    private readonly writer: EmployeeWriter,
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
    this.writer.deactivationHandlers.push(handler);
  }

  /** `handler` runs in the transaction that renames the employees, after their rows changed. */
  registerRenameHandler(handler: EmployeesHandler): void {
    this.writer.renameHandlers.push(handler);
  }

  /** Matches rows by id. All of them apply, or none. */
  async upsertEmployees(inputs: readonly EmployeeInput[], actor: Actor): Promise<void> {
    const initialPasswords = await hashInitialPasswords(this.database, inputs);
    await this.runExclusively(async (context) => {
      await this.writer.writeEmployees(context, inputs, actor, { issuesPasswords: false });
      await writeInitialPasswords(context.transaction, initialPasswords);
    });
  }

  /** Matches rows by login and gives each new employee a one-time password. `runLast` shares the transaction. */
  importEmployees(
    rows: readonly EmployeeFields[],
    actor: Actor,
    runLast?: (context: WriteContext, result: UpsertResult) => Promise<void>,
  ): Promise<UpsertResult> {
    return this.runExclusively(async (context) => {
      const { inputs } = await matchByLogin(context.transaction, rows);
      const result = await this.writer.writeEmployees(context, inputs, actor, {
        issuesPasswords: true,
      });
      await runLast?.(context, result);
      return result;
    });
  }

  createEmployee(fields: EmployeeFields, actor: Actor): Promise<IssuedPassword> {
    return this.runExclusively(async (context) => {
      const inputs = [{ ...fields, id: randomUUID() }];
      const result = await this.writer.writeEmployees(context, inputs, actor, {
        issuesPasswords: true,
      });
      return result.issuedPasswords[0];
    });
  }

  /** `active: false` deactivates. `runFirst` shares the transaction. */
  updateEmployee(
    id: string,
    fields: Partial<EmployeeFields>,
    actor: Actor,
    runFirst?: (context: WriteContext) => Promise<unknown>,
  ): Promise<void> {
    return this.runExclusively(async (context) => {
      const profile = await selectProfile(context.transaction, id);
      await runFirst?.(context);
      await this.writer.writeEmployees(context, [{ ...profile, ...fields }], actor, {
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
}
