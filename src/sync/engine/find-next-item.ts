import { getItemLinks } from "../outbox/item-links";
import { isFailedItem, isMarkItem, type OutboxItem, UNDO_PERIOD_MS } from "../outbox/outbox-item";
import { MAX_RETRY_DELAY_MS } from "./retry-policy";

export type NextItem = { item: OutboxItem; delayMs: number };

/**
 * The item to send next and the time until it is due. An item in back-off or in its Undo period
 * holds all later ones, a failed item holds only its dependants, and a mark holds only marks.
 */
export function findNextItem(items: readonly OutboxItem[], nowMs: number): NextItem | null {
  const heldKeys = new Set<string>();
  let waitingMark: NextItem | null = null;
  for (const item of items) {
    if (item.status === "confirmed" || (waitingMark && isMarkItem(item))) continue;
    const { writtenKeys, linkedKeys } = getItemLinks(item);
    if (isFailedItem(item) || linkedKeys.some((key) => heldKeys.has(key))) {
      if (!isMarkItem(item)) for (const key of writtenKeys) heldKeys.add(key);
      continue;
    }
    const delayMs = Math.max(
      getRemainingMs(item.holdUntil, nowMs, UNDO_PERIOD_MS),
      getRemainingMs(item.nextAttemptAt, nowMs, MAX_RETRY_DELAY_MS),
    );
    if (delayMs > 0 && isMarkItem(item)) waitingMark = { item, delayMs };
    else return waitingMark && waitingMark.delayMs < delayMs ? waitingMark : { item, delayMs };
  }
  return waitingMark;
}

/** A remainder above `maxDelayMs` means that the clock was set back, and counts as elapsed. */
function getRemainingMs(dueAt: string | null, nowMs: number, maxDelayMs: number): number {
  const remainingMs = dueAt === null ? 0 : Date.parse(dueAt) - nowMs;
  return remainingMs > 0 && remainingMs <= maxDelayMs ? remainingMs : 0;
}
