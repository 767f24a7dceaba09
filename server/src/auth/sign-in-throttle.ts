import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { eq, lt, sql } from "drizzle-orm";

import { Database } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { signInCounters } from "./auth.tables.js";
import { hashToken } from "./tokens.js";

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT_AND_SOURCE = 10;
const MAX_FAILURES_PER_SOURCE = 300;
const MAX_FAILURES_PER_ACCOUNT = 100;

export interface SignInAttempt {
  /** Unique across account kinds, such as `employee:anna` or `administrator:root`. */
  account: string;
  /** The client's IP address, or another identifier of where the attempt comes from. */
  source: string;
}

function hashKey(account: string | null, source: string | null): string {
  return hashToken(JSON.stringify([account, source]));
}

/** Counts failed password checks in PostgreSQL, so the limits hold across instances. */
@Injectable()
export class SignInThrottle {
  constructor(private readonly database: Database) {}

  /**
   * Runs `checkPassword`, which returns null for a wrong password. An attempt is counted before
   * the check and refunded on success, so parallel guesses cannot exceed the limits.
   */
  async runAttempt<Result>(
    { account, source }: SignInAttempt,
    checkPassword: () => Promise<Result | null>,
  ): Promise<Result | null> {
    // In this order, one source is stopped long before it can lock the account for others.
    await this.countAttempt(hashKey(account, source), MAX_FAILURES_PER_ACCOUNT_AND_SOURCE);
    await this.countAttempt(hashKey(null, source), MAX_FAILURES_PER_SOURCE);
    await this.countAttempt(hashKey(account, null), MAX_FAILURES_PER_ACCOUNT);
    const result = await checkPassword();
    if (result === null) return null;
    await this.database
      .delete(signInCounters)
      .where(eq(signInCounters.keyHash, hashKey(account, source)));
    await this.refundAttempt(hashKey(null, source));
    await this.refundAttempt(hashKey(account, null));
    return result;
  }

  @Cron(CronExpression.EVERY_HOUR)
  async purgeExpiredCounters(): Promise<void> {
    await this.database.delete(signInCounters).where(lt(signInCounters.expiresAt, sql`now()`));
  }

  private async countAttempt(keyHash: string, limit: number): Promise<void> {
    const { attemptCount, expiresAt } = signInCounters;
    const [counter] = await this.database
      .insert(signInCounters)
      .values({
        keyHash,
        attemptCount: 1,
        expiresAt: sql`now() + make_interval(secs => ${WINDOW_SECONDS})`,
      })
      .onConflictDoUpdate({
        target: signInCounters.keyHash,
        set: {
          attemptCount: sql`case when ${expiresAt} > now() then ${attemptCount} + 1 else 1 end`,
          expiresAt: sql`case when ${expiresAt} > now() then ${expiresAt} else excluded.expires_at end`,
        },
      })
      .returning({
        attemptCount,
        retryAfterSeconds: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::int`,
      });
    if (counter.attemptCount <= limit) return;
    throw new ProblemError("too_many_requests", `more than ${limit} failed password checks`, {
      retryAfterSeconds: counter.retryAfterSeconds,
    });
  }

  private async refundAttempt(keyHash: string): Promise<void> {
    await this.database
      .update(signInCounters)
      .set({ attemptCount: sql`greatest(${signInCounters.attemptCount} - 1, 0)` })
      .where(eq(signInCounters.keyHash, keyHash));
  }
}
