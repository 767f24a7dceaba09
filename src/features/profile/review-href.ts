import type { Href } from "expo-router";

import { needsReview } from "@/features/sync-status/failed-item";
import type { OutboxItem } from "@/sync/outbox/outbox-item";

/** The gateway repeats these refusals until the user corrects the task or the card. */
const INPUT_ERRORS = new Set<OutboxItem["lastError"]>([
  "attachment_unavailable",
  "invalid_field_value",
  "limit_exceeded",
  "performer_inactive",
]);

/** The screen on which the user resolves a failed item, or null when Retry is the way to. */
export function getReviewHref(item: OutboxItem): Href | null {
  const isCorrectable =
    (item.entity === "task" || item.entity === "document") && INPUT_ERRORS.has(item.lastError);
  if (!isCorrectable && !needsReview(item)) return null;
  if (item.entity === "signature") {
    const { assignmentId, documentId } = item.payload;
    return assignmentId === null ? `/document/${documentId}` : `/assignment/${assignmentId}`;
  }
  if (item.entity === "assignment" || item.entity === "task")
    return `/${item.entity}/${item.entityId}`;
  return `/document/${item.entityId}`;
}
