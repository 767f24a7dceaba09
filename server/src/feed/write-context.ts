import type { Transaction } from "../database/database.js";
import type { PushMessage } from "../events/events.schemas.js";
import type { SyncEntity } from "../sync/sync.schemas.js";
import type { FeedSignal } from "./feed-signals.js";
import { SHARED_FEED_ID } from "./feed.tables.js";

export interface Change {
  entity: SyncEntity;
  id: string;
  employeeIds: readonly string[] | ReadonlySet<string> | "shared";
  isDeletion?: boolean;
}

export interface PendingEntry {
  feedId: string;
  entity: SyncEntity;
  entityId: string;
  isDeletion: boolean;
}

/** Collects what a transaction changed, for one flush before its commit. */
export class WriteContext {
  private readonly entriesByKey = new Map<string, PendingEntry>();
  private readonly signals: FeedSignal[] = [];

  constructor(readonly transaction: Transaction) {}

  /** The last call for one row and one feed wins. */
  recordChange({ entity, id, employeeIds, isDeletion = false }: Change): void {
    for (const feedId of employeeIds === "shared" ? [SHARED_FEED_ID] : employeeIds) {
      const entry = { feedId, entity, entityId: id, isDeletion };
      this.entriesByKey.set(`${feedId} ${entity} ${id}`, entry);
    }
  }

  queuePush(employeeId: string, message: PushMessage): void {
    this.signals.push({ feedId: employeeId, message });
  }

  queueBroadcast(message: PushMessage): void {
    this.signals.push({ feedId: SHARED_FEED_ID, message });
  }

  /** Makes every instance close the employee's sockets whose session has ended. */
  queueSessionCheck(employeeId: string): void {
    this.signals.push({ feedId: employeeId, message: { type: "checkSessions" } });
  }

  listEntries(): PendingEntry[] {
    return [...this.entriesByKey.values()];
  }

  /** The queued signals, and a `change` for each changed feed that gets no other push. */
  listSignals(): FeedSignal[] {
    const changedFeedIds = new Set(this.listEntries().map((entry) => entry.feedId));
    for (const { feedId, message } of this.signals) {
      if (message.type !== "checkSessions") changedFeedIds.delete(feedId);
    }
    const changeSignals = [...changedFeedIds].map((feedId): FeedSignal => {
      return { feedId, message: { type: "change" } };
    });
    return [...this.signals, ...changeSignals];
  }
}
