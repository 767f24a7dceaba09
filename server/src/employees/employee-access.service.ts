import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { createOneTimePassword, hashOneTimePassword } from "../auth/password-hashing.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { sessions } from "../sessions/sessions.tables.js";
import { selectProfile } from "./employee-queries.js";
import { employees } from "./employees.tables.js";

/** An administrator's actions that end an employee's sessions. Devices keep their offline work. */
@Injectable()
export class EmployeeAccessService {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly sessionsService: SessionsService,
    private readonly auditService: AuditService,
  ) {}

  /** Returns a one-time password, which the employee replaces at the next sign-in. */
  async resetPassword(employeeId: string, actor: Actor): Promise<string> {
    const oneTimePassword = createOneTimePassword();
    await this.changeFeed.runTransaction(async (context) => {
      await context.transaction
        .update(employees)
        .set({ passwordHash: null, oneTimePasswordHash: hashOneTimePassword(oneTimePassword) })
        .where(eq(employees.id, employeeId));
      await this.endSessions(context, employeeId, "employee.resetPassword", actor);
    });
    return oneTimePassword;
  }

  releaseSeat(employeeId: string, actor: Actor): Promise<void> {
    return this.changeFeed.runTransaction((context) =>
      this.endSessions(context, employeeId, "employee.releaseSeat", actor),
    );
  }

  private async endSessions(
    context: WriteContext,
    employeeId: string,
    action: string,
    actor: Actor,
  ): Promise<void> {
    const { id } = await selectProfile(context.transaction, employeeId);
    await this.sessionsService.endSessions(context, eq(sessions.employeeId, id));
    await this.auditService.recordEvent(context.transaction, {
      ...actor,
      action,
      targetType: "employee",
      targetId: id,
    });
  }
}
