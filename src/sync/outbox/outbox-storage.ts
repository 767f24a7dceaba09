import { z } from "zod";

import type { StorageEntry } from "@/platform/key-value-storage";

import { readJsonEntries } from "../read-json-entries";
import { filterKeys, OUTBOX_PREFIX } from "../storage-keys";
import type { SyncContext } from "../sync-context";
import type { OutboxItem } from "./outbox-item";
import { outboxSlice, selectOutboxItems } from "./outbox-slice";

const { upsertItems, removeItems } = outboxSlice.actions;

/** Only the envelope is checked: judging a payload is the gateway's job, and must not drop it. */
const envelopeSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  payload: z.object({}),
});

function isOutboxItem(value: unknown): value is OutboxItem {
  return envelopeSchema.safeParse(value).success;
}

export async function loadOutbox(
  { adapters, store }: SyncContext,
  storageKeys: readonly string[],
): Promise<void> {
  const entries = await readJsonEntries(adapters, filterKeys(storageKeys, OUTBOX_PREFIX));
  store.dispatch(upsertItems(entries.map(([, value]) => value).filter(isOutboxItem)));
}

/**
 * Stores the items that `buildItems` derives from the current ones, and only then shows them.
 * Nothing else changes the outbox between the two, so Undo cannot race with the first request.
 */
export function writeItems(
  { adapters, store, writeQueue }: SyncContext,
  buildItems: (items: readonly OutboxItem[]) => OutboxItem[],
): Promise<OutboxItem[]> {
  return writeQueue.runTask(async () => {
    const items = buildItems(selectOutboxItems(store.getState()));
    if (items.length === 0) return items;
    await adapters.storage.writeEntries(
      items.map((item): StorageEntry => [getItemKey(item.id), JSON.stringify(item)]),
    );
    store.dispatch(upsertItems(items));
    return items;
  });
}

/** Returns the changed item, or undefined when it has been removed meanwhile. */
export async function updateItem(
  context: SyncContext,
  id: string,
  changeItem: (item: OutboxItem) => OutboxItem,
): Promise<OutboxItem | undefined> {
  const [item] = await writeItems(context, (items) =>
    items.filter((candidate) => candidate.id === id).map(changeItem),
  );
  return item;
}

/**
 * Removes the ids that `selectIds` returns, one by one and in that order, because a batch removal
 * that is interrupted leaves an arbitrary subset. Returns the ids.
 */
export function deleteItems(
  { adapters, store, writeQueue }: SyncContext,
  selectIds: (items: readonly OutboxItem[]) => string[],
): Promise<string[]> {
  return writeQueue.runTask(async () => {
    const removedIds: string[] = [];
    try {
      for (const id of selectIds(selectOutboxItems(store.getState()))) {
        await adapters.storage.removeKeys([getItemKey(id)]);
        removedIds.push(id);
      }
    } finally {
      if (removedIds.length > 0) store.dispatch(removeItems(removedIds));
    }
    return removedIds;
  });
}

function getItemKey(id: string): string {
  return OUTBOX_PREFIX + id;
}
