import { ChangeFeed } from "../../src/feed/change-feed.js";
import type { Notification } from "../../src/notifications/notifications.schemas.js";
import { RowLoaderRegistry } from "../../src/sync/row-loader-registry.js";
import type { TestGateway } from "../support/gateway.js";

/** Puts in-memory rows behind the real feed, so that its tests need no subject module. */
export function useFeedFixture(gateway: TestGateway) {
  const rowsById = new Map<string, Notification>();
  beforeAll(() => {
    gateway
      .get(RowLoaderRegistry)
      .registerLoader("notifications", async (_executor, _employeeId, ids, retentionStart) =>
        ids
          .flatMap((id) => rowsById.get(id) ?? [])
          .filter((row) => !retentionStart || new Date(row.receivedAt) >= retentionStart),
      );
  });

  function storeRow(id: string, overrides: Partial<Notification> = {}) {
    rowsById.set(id, {
      id,
      type: "notice",
      refId: id,
      title: "Office closed",
      receivedAt: new Date().toISOString(),
      read: false,
      event: "announcement",
      refKind: "none",
      actorId: null,
      body: null,
      ...overrides,
    });
  }

  function recordChanges(employeeId: string, ids: string[], isDeletion = false) {
    return gateway.get(ChangeFeed).runTransaction(async (context) => {
      for (const id of ids)
        context.recordChange({
          entity: "notifications",
          id,
          employeeIds: [employeeId],
          isDeletion,
        });
    });
  }

  function writeRows(employeeId: string, ids: string[], overrides: Partial<Notification> = {}) {
    for (const id of ids) storeRow(id, overrides);
    return recordChanges(employeeId, ids);
  }

  return { rowsById, storeRow, recordChanges, writeRows };
}

export function buildIds(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}
