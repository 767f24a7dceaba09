import { eq, sql } from "drizzle-orm";

import type { Caller } from "../auth/caller.js";
import type { Database } from "../database/database.js";
import { devices } from "../devices/devices.tables.js";
import { sessions } from "./sessions.tables.js";

export const IS_LIVE_SESSION = sql<boolean>`${sessions.expiresAt} > clock_timestamp()`;

export interface StoredSession extends Caller {
  isLive: boolean;
  renewedAt: Date;
  wipedAt: Date | null;
}

export type SessionQuery = (tokenHash: string) => Promise<StoredSession | undefined>;

/** Every request runs this, so it is prepared once. */
export function prepareSessionQuery(database: Database): SessionQuery {
  const { employeeId, deviceId, renewedAt } = sessions;
  const query = database
    .select({ employeeId, deviceId, renewedAt, isLive: IS_LIVE_SESSION, wipedAt: devices.wipedAt })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, deviceId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("select_session");
  return async (tokenHash) => (await query.execute({ tokenHash })).at(0);
}
