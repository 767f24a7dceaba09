import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from "../store";
import { getItemLinks, getRowKey, type LinkedEntity } from "./item-links";
import { isFailedItem, isMarkItem, type OutboxItem } from "./outbox-item";
import { selectOutboxItems } from "./outbox-slice";

export type SyncState = "synced" | "pending" | "failed";

const NO_ITEMS: readonly OutboxItem[] = [];

/** The queue that the user sees: every unconfirmed change, failed ones included, without marks. */
export const selectUnsyncedItems = createSelector([selectOutboxItems], (items) =>
  items.filter((item) => item.status !== "confirmed" && !isMarkItem(item)),
);

export const selectFailedItems = createSelector([selectUnsyncedItems], (items) =>
  items.filter(isFailedItem),
);

/** Changes that wait to be sent, without the failed ones. */
export function selectPendingCount(state: RootState): number {
  return selectUnsyncedItems(state).length - selectFailedItems(state).length;
}

const selectItemsByRowKey = createSelector([selectUnsyncedItems], (items) => {
  const itemsByRowKey = new Map<string, OutboxItem[]>();
  for (const item of items) {
    for (const key of getItemLinks(item).writtenKeys)
      itemsByRowKey.set(key, [...(itemsByRowKey.get(key) ?? []), item]);
  }
  return itemsByRowKey;
});

/** The unconfirmed changes of one row, oldest first. A document's include versions and signatures. */
export function selectRowItems(
  state: RootState,
  entity: LinkedEntity,
  id: string,
): readonly OutboxItem[] {
  return selectItemsByRowKey(state).get(getRowKey(entity, id)) ?? NO_ITEMS;
}

export function selectFailedItem(
  state: RootState,
  entity: LinkedEntity,
  id: string,
): OutboxItem | undefined {
  return selectRowItems(state, entity, id).find(isFailedItem);
}

export function selectSyncState(state: RootState, entity: LinkedEntity, id: string): SyncState {
  if (selectFailedItem(state, entity, id)) return "failed";
  return selectRowItems(state, entity, id).length > 0 ? "pending" : "synced";
}
