import type { FieldChange } from "@/api/generated/types.gen";
import type { Outbox } from "@/sync/outbox/outbox";
import type { OutboxItem } from "@/sync/outbox/outbox-item";

export type ConflictItem = Extract<OutboxItem, { entity: "document"; op: "update" }>;

export function isConflictItem(item: OutboxItem): item is ConflictItem {
  return item.entity === "document" && item.op === "update" && item.lastError === "field_conflict";
}

/**
 * Sends the edit again without the fields in `serverKeys`, which keep the server's value. The other
 * conflicting fields take that value as their base, and changes without a conflict stay as they are.
 */
export async function resolveConflicts(
  outbox: Outbox,
  { id, entity, op, entityId, title, payload, errorDetails }: ConflictItem,
  serverKeys: readonly FieldChange["key"][],
): Promise<void> {
  const changes = payload.changes
    .filter(({ key }) => !serverKeys.includes(key))
    .map((change) => {
      const conflict = errorDetails.conflicts?.find(({ key }) => key === change.key);
      return conflict ? { ...change, baseValue: conflict.serverValue } : change;
    });
  if (changes.length === 0) await outbox.undoItems([id]);
  else await outbox.replaceRefusedItem(id, { entity, op, entityId, title, payload: { changes } });
}
