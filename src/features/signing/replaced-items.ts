import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectFailedItem } from "@/sync/outbox/outbox-selectors";
import type { RootState } from "@/sync/store";

import { SigningError } from "./signing-error";
import type { SigningJob } from "./signing-job";

function isEarlierAttempt(item: OutboxItem, assignmentId: string | null): boolean {
  if (item.status !== "refused") return false;
  if (item.entity === "signature") return item.payload.assignmentId === assignmentId;
  return item.entity === "assignment" && item.entityId === assignmentId;
}

/**
 * A failed item holds every later item of its row. Returns the ids of the refused attempts that
 * `job` replaces, and throws when any other failure would hold it.
 */
export function findReplacedItemIds(
  state: RootState,
  { targets, assignment }: SigningJob,
): string[] {
  const failedItems = [
    ...targets.map(({ document }) => selectFailedItem(state, "document", document.id)),
    assignment ? selectFailedItem(state, "assignment", assignment.id) : undefined,
  ].filter((item) => item !== undefined);
  const blockingItem = failedItems.find((item) => !isEarlierAttempt(item, assignment?.id ?? null));
  if (blockingItem) throw new SigningError("earlierFailure", blockingItem.title);
  return failedItems.map(({ id }) => id);
}
