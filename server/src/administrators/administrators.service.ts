import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { hashPassword } from "../auth/password-hashing.js";
import { Database, type Transaction } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { administrators, administratorSessions } from "./administrators.tables.js";

function assertFound(login: string, { rowCount }: { rowCount: number | null }): void {
  if (rowCount === 0) throw new ProblemError("not_found", `administrator ${login} does not exist`);
}

@Injectable()
export class AdministratorsService {
  constructor(
    private readonly database: Database,
    private readonly auditService: AuditService,
  ) {}

  async hasAdministrators(): Promise<boolean> {
    return (await this.database.$count(administrators)) > 0;
  }

  async hasAdministrator(login: string): Promise<boolean> {
    return (await this.database.$count(administrators, eq(administrators.login, login))) > 0;
  }

  async createAdministrator(login: string, password: string, actor: Actor): Promise<void> {
    const passwordHash = await hashPassword(password);
    await this.runAudited("administrator.create", login, actor, async (transaction) => {
      const { rowCount } = await transaction
        .insert(administrators)
        .values({ login, passwordHash })
        .onConflictDoNothing();
      if (rowCount === 0) {
        throw new ProblemError(
          "login_conflict",
          `administrator ${login} exists; add --reset to replace the password`,
        );
      }
    });
  }

  /** Ends all of the administrator's sessions. */
  async changePassword(login: string, password: string, actor: Actor): Promise<void> {
    const passwordHash = await hashPassword(password);
    await this.runAudited("administrator.changePassword", login, actor, async (transaction) => {
      assertFound(
        login,
        await transaction
          .update(administrators)
          .set({ passwordHash })
          .where(eq(administrators.login, login)),
      );
      await transaction.delete(administratorSessions).where(eq(administratorSessions.login, login));
    });
  }

  deleteAdministrator(login: string, actor: Actor): Promise<void> {
    return this.runAudited("administrator.delete", login, actor, async (transaction) => {
      assertFound(
        login,
        await transaction.delete(administrators).where(eq(administrators.login, login)),
      );
    });
  }

  private runAudited(
    action: string,
    login: string,
    actor: Actor,
    write: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await write(transaction);
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action,
        targetType: "administrator",
        targetId: login,
      });
    });
  }
}
