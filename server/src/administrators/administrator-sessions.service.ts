import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { AuditService } from "../audit/audit.service.js";
import { verifyPassword } from "../auth/password-hashing.js";
import { SignInThrottle } from "../auth/sign-in-throttle.js";
import { createToken, hashToken } from "../auth/tokens.js";
import { Database } from "../database/database.js";
import { administrators, administratorSessions as sessions } from "./administrators.tables.js";

const SESSION_HOURS = 12;

@Injectable()
export class AdministratorSessionsService {
  constructor(
    private readonly database: Database,
    private readonly throttle: SignInThrottle,
    private readonly auditService: AuditService,
  ) {}

  /** Throttled. A failure is audited, without the login unless an administrator has it. */
  async checkPassword(login: string, password: string, address: string): Promise<boolean> {
    const attempt = { account: `administrator:${login}`, source: address };
    const result = await this.throttle.runAttempt(attempt, async () => {
      const row = (
        await this.database.select().from(administrators).where(eq(administrators.login, login))
      ).at(0);
      const isMatch = await verifyPassword(row?.passwordHash ?? null, password);
      if (row && isMatch) return row;
      await this.recordEvent("session.signInFailed", row?.login ?? null, address);
      return null;
    });
    return result !== null;
  }

  /** Returns the session's token. */
  async startSession(login: string, address: string): Promise<string> {
    const token = createToken();
    const expiresAt = sql`now() + make_interval(hours => ${SESSION_HOURS})`;
    await this.database.insert(sessions).values({ tokenHash: hashToken(token), login, expiresAt });
    await this.recordEvent("session.signIn", login, address);
    return token;
  }

  async findLogin(token: string): Promise<string | null> {
    const rows = await this.database
      .select()
      .from(sessions)
      .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.expiresAt, sql`now()`)));
    return rows.at(0)?.login ?? null;
  }

  async endSession(token: string, address: string): Promise<void> {
    const rows = await this.database
      .delete(sessions)
      .where(eq(sessions.tokenHash, hashToken(token)))
      .returning();
    for (const { login } of rows) await this.recordEvent("session.signOut", login, address);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async purgeExpiredSessions(): Promise<void> {
    await this.database.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  }

  private recordEvent(action: string, login: string | null, address: string): Promise<void> {
    return this.auditService.recordEvent(this.database, {
      actorType: "administrator",
      actorId: login,
      action,
      targetType: "administrator",
      targetId: login,
      details: { address },
    });
  }
}
