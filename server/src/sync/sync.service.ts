import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { and, eq, lt, sql } from "drizzle-orm";

import type { Caller } from "../auth/caller.js";
import { Configuration } from "../config/configuration.js";
import { Database, type Transaction } from "../database/database.js";
import { readSnapshot } from "../database/snapshot.js";
import { devices } from "../devices/devices.tables.js";
import { feedEntries, SHARED_FEED_ID } from "../feed/feed.tables.js";
import { FeedReader } from "./feed-reader.js";
import { PageBuilder } from "./page-builder.js";
import { RowLoaderRegistry } from "./row-loader-registry.js";
import {
  CURSOR_LIFETIME_DAYS,
  encodeCursor,
  getRetentionStart,
  resolveCursor,
  type SyncCursor,
} from "./sync-cursor.js";
import { selectSyncState, type SyncState } from "./sync-state.js";
import type { SyncPage } from "./sync.schemas.js";

const LAST_SYNC_RESOLUTION_MS = 60_000;

/** An upper bound: a row that changed several times used several revisions. */
function countRemainingEntries(state: SyncState, { shared, personal }: SyncCursor): number {
  return state.sharedRevision - shared.revision + (state.personalRevision - personal.revision);
}

@Injectable()
export class SyncService {
  constructor(
    private readonly configuration: Configuration,
    private readonly database: Database,
    private readonly rowLoaders: RowLoaderRegistry,
  ) {}

  /** Returns the JSON text of a SyncPage. */
  async getChanges(caller: Caller, since: string | undefined): Promise<string> {
    const state = await selectSyncState(this.database, caller);
    if (Date.now() - (state.lastSyncAt?.getTime() ?? 0) > LAST_SYNC_RESOLUTION_MS) {
      await this.database
        .update(devices)
        .set({ lastSyncAt: new Date() })
        .where(eq(devices.id, caller.deviceId));
    }
    const { cursor, reset } = resolveCursor(since, state, Date.now());
    if (countRemainingEntries(state, cursor) === 0) {
      return this.buildResponse(state, cursor, reset, new PageBuilder());
    }
    return readSnapshot(this.database, (transaction) => this.readPage(transaction, caller, since));
  }

  /** No usable cursor is old enough to need these. The extra day allows for clock differences. */
  @Cron(CronExpression.EVERY_HOUR)
  async purgeTombstones(): Promise<void> {
    const cutoff = sql`now() - make_interval(days => ${CURSOR_LIFETIME_DAYS + 1})`;
    await this.database
      .delete(feedEntries)
      .where(and(sql`${feedEntries.isDeletion}`, lt(feedEntries.changedAt, cutoff)));
  }

  /** Heads, entries and rows share one snapshot, so a last page holds every earlier commit. */
  private async readPage(
    transaction: Transaction,
    caller: Caller,
    since: string | undefined,
  ): Promise<string> {
    const { employeeId } = caller;
    const state = await selectSyncState(transaction, caller);
    const { cursor, reset } = resolveCursor(since, state, Date.now());
    const page = new PageBuilder();
    const retentionStart = getRetentionStart(cursor);
    const reader = new FeedReader(transaction, this.rowLoaders, employeeId, retentionStart, page);
    const shared = await reader.readFeed(SHARED_FEED_ID, cursor.shared, state.sharedRevision);
    const personal = await reader.readFeed(employeeId, cursor.personal, state.personalRevision);
    return this.buildResponse(state, { ...cursor, shared, personal }, reset, page);
  }

  private buildResponse(
    state: SyncState,
    cursor: SyncCursor,
    reset: SyncPage["reset"],
    page: PageBuilder,
  ): string {
    const remainingCount = countRemainingEntries(state, cursor);
    return page.serializePage({
      cursor: encodeCursor(cursor),
      hasMore: remainingCount > 0,
      remainingCount,
      reset,
      deviceStatus: {
        backendVersion: state.backendVersion ?? this.configuration.settings.BACKEND_VERSION,
        hasProviderLicence: state.hasProviderLicence,
        isAppLockRequired: state.isAppLockRequired,
      },
    });
  }
}
