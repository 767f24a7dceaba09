import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { and, eq, lt, notExists, isNotNull, sql, type SQL } from "drizzle-orm";

import type { Caller } from "../auth/caller.js";
import { createToken, hashToken } from "../auth/tokens.js";
import { Configuration } from "../config/configuration.js";
import { isAnyOf } from "../database/array-parameters.js";
import { Database } from "../database/database.js";
import { devices } from "../devices/devices.tables.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { IS_LIVE_SESSION, prepareSessionQuery, type SessionQuery } from "./session-queries.js";
import { sessions } from "./sessions.tables.js";

const DAY_SECONDS = 86_400;
/** Renewing at most this often keeps a write out of most requests. */
const MAX_RENEWAL_INTERVAL_SECONDS = 3600;

export function isSessionOf({ employeeId, deviceId }: Caller): SQL {
  return sql`(${eq(sessions.employeeId, employeeId)} and ${eq(sessions.deviceId, deviceId)})`;
}

@Injectable()
export class SessionsService {
  private readonly selectSession: SessionQuery;
  private readonly renewalIntervalMs: number;
  private readonly nextExpiry: SQL;

  constructor(
    { settings }: Configuration,
    private readonly database: Database,
  ) {
    const idleSeconds = settings.SESSION_IDLE_DAYS * DAY_SECONDS;
    this.selectSession = prepareSessionQuery(database);
    this.renewalIntervalMs = Math.min(MAX_RENEWAL_INTERVAL_SECONDS, idleSeconds / 10) * 1000;
    this.nextExpiry = sql`now() + make_interval(secs => ${idleSeconds})`;
  }

  /** Replaces the employee's session on that device and returns the new token. */
  async startSession(context: WriteContext, caller: Caller): Promise<string> {
    await this.endSessions(context, isSessionOf(caller));
    const token = createToken();
    await context.transaction
      .insert(sessions)
      .values({ ...caller, tokenHash: hashToken(token), expiresAt: this.nextExpiry });
    return token;
  }

  async authenticateToken(token: string): Promise<Caller> {
    const tokenHash = hashToken(token);
    const session = await this.selectSession(tokenHash);
    if (session?.wipedAt) throw new ProblemError("device_wiped", "the device was wiped");
    if (!session?.isLive) {
      throw new ProblemError("session_expired", "the session token is missing, unknown or expired");
    }
    if (Date.now() - session.renewedAt.getTime() > this.renewalIntervalMs) {
      await this.database
        .update(sessions)
        .set({ renewedAt: new Date(), expiresAt: this.nextExpiry })
        .where(and(eq(sessions.tokenHash, tokenHash), IS_LIVE_SESSION));
    }
    return { employeeId: session.employeeId, deviceId: session.deviceId };
  }

  async filterLiveTokenHashes(tokenHashes: readonly string[]): Promise<Set<string>> {
    const rows = await this.database
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(and(isAnyOf(sessions.tokenHash, tokenHashes), IS_LIVE_SESSION));
    return new Set(rows.map((row) => row.tokenHash));
  }

  /** Ends the live sessions that match `condition` and closes their sockets. */
  async endSessions(context: WriteContext, condition: SQL): Promise<void> {
    const endedSessions = await context.transaction
      .update(sessions)
      .set({ expiresAt: sql`now() - interval '1 second'` })
      .where(and(condition, IS_LIVE_SESSION))
      .returning({ employeeId: sessions.employeeId });
    for (const { employeeId } of endedSessions) context.queueSessionCheck(employeeId);
  }

  /** A wiped device keeps its sessions, because it may come online at any later time. */
  @Cron(CronExpression.EVERY_HOUR)
  async purgeOldSessions(): Promise<void> {
    const wipedDevice = this.database
      .select()
      .from(devices)
      .where(and(eq(devices.id, sessions.deviceId), isNotNull(devices.wipedAt)));
    await this.database
      .delete(sessions)
      .where(and(lt(sessions.expiresAt, sql`now() - interval '1 year'`), notExists(wipedDevice)));
  }
}
