import { sendRequest } from "@/api/gateway-request";
import { cancelOutboxItem } from "@/api/generated/sdk.gen";
import { zCancelOutcome } from "@/api/generated/zod.gen";

import { readConnection } from "../session/gateway-connection";
import type { SyncContext } from "../sync-context";
import { findDependants } from "./item-links";
import { getIdempotencyKey, isLocallyCancellable } from "./outbox-item";
import { selectOutboxItems } from "./outbox-slice";
import { deleteItems, updateItem } from "./outbox-storage";

export type DiscardOutcome = "discarded" | "alreadyApplied";

/**
 * Removes the items and their dependants, or nothing and returns false when the gateway may have
 * applied one of them. The newest goes first, so an interruption leaves no orphaned dependant.
 */
export async function undoItems(context: SyncContext, ids: readonly string[]): Promise<boolean> {
  const removedIds = await deleteItems(context, (items) => {
    const targets = items.filter(({ id }) => ids.includes(id));
    if (targets.length < ids.length || !targets.every(isLocallyCancellable)) return [];
    const removedItems = new Set([
      ...targets,
      ...targets.flatMap((item) => findDependants(items, item)),
    ]);
    return items
      .filter((item) => removedItems.has(item))
      .map(({ id }) => id)
      .reverse();
  });
  return removedIds.length > 0;
}

/** Asks the gateway when the item's outcome is unknown, so offline it rejects in that case. */
export async function discardItem(context: SyncContext, id: string): Promise<DiscardOutcome> {
  if (await undoItems(context, [id])) return "discarded";
  const item = selectOutboxItems(context.store.getState()).find((candidate) => candidate.id === id);
  if (item === undefined || item.status === "confirmed") return "alreadyApplied";

  const { receipt } = await sendRequest(await readConnection(context), zCancelOutcome, (options) =>
    cancelOutboxItem({ ...options, path: { id: getIdempotencyKey(item) } }),
  );
  if (receipt) {
    await updateItem(context, id, (stored) => ({
      ...stored,
      status: "confirmed",
      serverId: receipt.serverId,
    }));
    return "alreadyApplied";
  }
  await updateItem(context, id, (stored) => ({
    ...stored,
    status: "refused",
    lastError: "item_cancelled",
  }));
  await undoItems(context, [id]);
  return "discarded";
}
