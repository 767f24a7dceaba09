import { Injectable } from "@nestjs/common";
import { and, eq, ne, sql } from "drizzle-orm";

import { AuditService } from "../audit/audit.service.js";
import { Database } from "../database/database.js";
import { employees } from "../employees/employees.tables.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { ProblemError } from "../problems/problem-error.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { sessions } from "../sessions/sessions.tables.js";
import type { ChangePasswordRequest } from "./auth.schemas.js";
import type { Caller } from "./caller.js";
import { hashPassword, verifyPassword } from "./password-hashing.js";
import { SignInThrottle } from "./sign-in-throttle.js";

@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly signInThrottle: SignInThrottle,
    private readonly sessionsService: SessionsService,
    private readonly auditService: AuditService,
  ) {}

  /** Checks a signed-in employee's password and returns its hash. Call it outside transactions. */
  async confirmPassword(employeeId: string, password: string): Promise<string> {
    const attempt = { account: `employeeId:${employeeId}`, source: `session:${employeeId}` };
    const confirmedHash = await this.signInThrottle.runAttempt(attempt, async () => {
      const [{ passwordHash }] = await this.database
        .select()
        .from(employees)
        .where(eq(employees.id, employeeId));
      return (await verifyPassword(passwordHash, password)) ? passwordHash : null;
    });
    if (confirmedHash === null) throw new ProblemError("wrong_password", "the password is wrong");
    return confirmedHash;
  }

  /** Also ends the employee's sessions on other devices. */
  async changePassword(
    { employeeId, deviceId }: Caller,
    request: ChangePasswordRequest,
  ): Promise<void> {
    const currentHash = await this.confirmPassword(employeeId, request.currentPassword);
    const passwordHash = await hashPassword(request.newPassword);
    await this.changeFeed.runTransaction(async (context) => {
      const { rowCount } = await context.transaction
        .update(employees)
        .set({ passwordHash })
        .where(and(eq(employees.id, employeeId), eq(employees.passwordHash, currentHash)));
      if (rowCount === 0)
        throw new ProblemError("wrong_password", "the password changed meanwhile");
      await this.sessionsService.endSessions(
        context,
        sql`${eq(sessions.employeeId, employeeId)} and ${ne(sessions.deviceId, deviceId)}`,
      );
      await this.auditService.recordEvent(context.transaction, {
        actorType: "employee",
        actorId: employeeId,
        action: "employee.changePassword",
        targetType: "employee",
        targetId: employeeId,
      });
    });
  }
}
