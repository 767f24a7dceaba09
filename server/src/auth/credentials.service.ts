import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import { AuditService } from "../audit/audit.service.js";
import { Database } from "../database/database.js";
import { employees, type EmployeeRow } from "../employees/employees.tables.js";
import { ProblemError } from "../problems/problem-error.js";
import type { SignInRequest } from "./auth.schemas.js";
import { hashOneTimePassword, hashPassword, verifyPassword } from "./password-hashing.js";
import { SignInThrottle } from "./sign-in-throttle.js";

export interface VerifiedCredentials {
  employee: EmployeeRow;
  /** The hash that replaces a one-time password, or null after an ordinary one. */
  newPasswordHash: string | null;
}

export function createWrongCredentialsError(): ProblemError {
  return new ProblemError("wrong_credentials", "the login or the password is wrong");
}

@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly signInThrottle: SignInThrottle,
    private readonly auditService: AuditService,
  ) {}

  async verifyCredentials(request: SignInRequest, address: string): Promise<VerifiedCredentials> {
    const attempt = { account: `employee:${request.login}`, source: address };
    const employee = await this.signInThrottle.runAttempt(attempt, () =>
      this.findEmployee(request, address),
    );
    if (!employee) throw createWrongCredentialsError();
    if (employee.oneTimePasswordHash === null) return { employee, newPasswordHash: null };

    const { newPassword } = request;
    if (newPassword === null || hashOneTimePassword(newPassword) === employee.oneTimePasswordHash) {
      throw new ProblemError(
        "password_change_required",
        "newPassword is required and must differ from the one-time password",
        { field: "newPassword" },
      );
    }
    return { employee, newPasswordHash: await hashPassword(newPassword) };
  }

  private async findEmployee(
    { login, password }: SignInRequest,
    address: string,
  ): Promise<EmployeeRow | null> {
    const rows = await this.database.select().from(employees).where(eq(employees.login, login));
    const employee = rows.at(0);
    const isCorrect =
      (await verifyPassword(employee?.passwordHash ?? null, password)) ||
      employee?.oneTimePasswordHash === hashOneTimePassword(password);
    if (isCorrect && employee?.active) return employee;
    await this.auditService.recordEvent(this.database, {
      actorType: "employee",
      actorId: employee?.id ?? null,
      action: "session.signInFailed",
      targetType: "employee",
      targetId: employee?.id ?? null,
      details: { address },
    });
    return null;
  }
}
