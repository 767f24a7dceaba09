import { and, eq, gt, lte } from "drizzle-orm";

import type { Transaction } from "../database/database.js";
import { feedEntries } from "../feed/feed.tables.js";
import type { PageBuilder } from "./page-builder.js";
import type { RowLoaderRegistry } from "./row-loader-registry.js";
import type { FeedPosition } from "./sync-cursor.js";
import type { SyncEntity, SyncRow } from "./sync.schemas.js";

/** Bounds the rows that are loaded and then left for the next page. */
const SLICE_ENTRY_COUNT = 1000;
/** After a bulk load, stale statistics make PostgreSQL sort the whole range that a query names. */
const REVISION_WINDOW = 2000;

interface FeedEntry {
  entity: SyncEntity;
  entityId: string;
  revision: number;
  isDeletion: boolean;
}

/** Fills one employee's page from one database snapshot. */
export class FeedReader {
  constructor(
    private readonly transaction: Transaction,
    private readonly rowLoaders: RowLoaderRegistry,
    private readonly employeeId: string,
    private readonly retentionStart: Date,
    private readonly page: PageBuilder,
  ) {}

  /** Adds entries after `start` until the page is full, and returns the position reached. */
  async readFeed(feedId: string, start: FeedPosition, headRevision: number): Promise<FeedPosition> {
    let { revision } = start;
    while (revision < headRevision && this.page.getFreeEntryCount() > 0) {
      const windowEnd = Math.min(headRevision, revision + REVISION_WINDOW);
      const entries = await this.selectEntries(feedId, revision, windowEnd);
      // Rows that changed again and purged tombstones leave gaps.
      if (entries.length === 0) {
        revision = windowEnd;
        continue;
      }
      const backlog = entries.filter((entry) => entry.revision <= start.backlogRevision);
      const isBacklog = backlog.length > 0;
      revision = await this.addEntries(isBacklog ? backlog : entries, isBacklog);
    }
    return { ...start, revision };
  }

  private selectEntries(
    feedId: string,
    afterRevision: number,
    lastRevision: number,
  ): Promise<FeedEntry[]> {
    const { entity, entityId, revision, isDeletion } = feedEntries;
    return this.transaction
      .select({ entity, entityId, revision, isDeletion })
      .from(feedEntries)
      .where(
        and(
          eq(feedEntries.feedId, feedId),
          gt(revision, afterRevision),
          lte(revision, lastRevision),
        ),
      )
      .orderBy(revision)
      .limit(Math.min(SLICE_ENTRY_COUNT, this.page.getFreeEntryCount()));
  }

  /** A backlog entry needs no deletion, because this download never sent its row. */
  private async addEntries(entries: FeedEntry[], isBacklog: boolean): Promise<number> {
    const rowsByKey = await this.loadRows(entries, isBacklog ? this.retentionStart : null);
    let lastRevision = 0;
    for (const { entity, entityId, revision } of entries) {
      const row = rowsByKey.get(`${entity} ${entityId}`);
      if (row) this.page.addRow(entity, row);
      else if (isBacklog) this.page.skipEntry();
      else this.page.addDeletion(entity, entityId);
      lastRevision = revision;
      if (this.page.getFreeEntryCount() === 0) break;
    }
    return lastRevision;
  }

  private async loadRows(
    entries: FeedEntry[],
    retentionStart: Date | null,
  ): Promise<Map<string, SyncRow<SyncEntity>>> {
    const liveEntries = entries.filter((entry) => !entry.isDeletion);
    const rowsByKey = new Map<string, SyncRow<SyncEntity>>();
    for (const entity of new Set(liveEntries.map((entry) => entry.entity))) {
      const ids = liveEntries
        .filter((entry) => entry.entity === entity)
        .map((entry) => entry.entityId);
      const loadRows = this.rowLoaders.getLoader(entity);
      for (const row of await loadRows(this.transaction, this.employeeId, ids, retentionStart)) {
        rowsByKey.set(`${entity} ${row.id}`, row);
      }
    }
    return rowsByKey;
  }
}
