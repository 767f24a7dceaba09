import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Caller } from "../auth/caller.js";
import type { Executor } from "../database/database.js";
import { defineStatement } from "../database/prepared-statements.js";
import { devices } from "../devices/devices.tables.js";
import { feedCounters, SHARED_FEED_ID } from "../feed/feed.tables.js";
import { organisation } from "../organisation/organisation.tables.js";
import type { FeedHeads } from "./sync-cursor.js";

export interface SyncState extends FeedHeads {
  backendVersion: string | null;
  isAppLockRequired: boolean;
  hasProviderLicence: boolean;
  lastSyncAt: Date | null;
}

function selectHeadRevision(feedId: string | SQLWrapper): SQL<number> {
  return sql`coalesce(
    (select ${feedCounters.revision} from ${feedCounters} where ${feedCounters.feedId} = ${feedId}), 0
  )`.mapWith(Number);
}

/** Everything that an idle sync needs, in one prepared statement. */
const selectState = defineStatement((executor) =>
  executor
    .select({
      epoch: organisation.feedEpoch,
      sharedRevision: selectHeadRevision(SHARED_FEED_ID),
      personalRevision: selectHeadRevision(sql.placeholder("employeeId")),
      backendVersion: organisation.backendVersion,
      isAppLockRequired: organisation.isAppLockRequired,
      hasProviderLicence: devices.hasProviderLicence,
      lastSyncAt: devices.lastSyncAt,
    })
    .from(organisation)
    .innerJoin(devices, eq(devices.id, sql.placeholder("deviceId")))
    .prepare("select_sync_state"),
);

export async function selectSyncState(
  executor: Executor,
  { employeeId, deviceId }: Caller,
): Promise<SyncState> {
  const [state] = await selectState(executor, { employeeId, deviceId });
  return state;
}
