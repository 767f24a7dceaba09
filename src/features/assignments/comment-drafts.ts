import { z } from "zod";

import type { OutboxItem } from "@/sync/outbox/outbox-item";
import type { RootState } from "@/sync/store";
import { defineStoredCollection } from "@/sync/stored-values/definitions";
import type { SyncClient } from "@/sync/sync-client";

/** The comments that have been typed and not yet sent, by assignment id. */
const commentDrafts = defineStoredCollection({ key: "commentDrafts", schema: z.string() });

export function selectCommentDraft(state: RootState, assignmentId: string): string {
  return commentDrafts.selectEntries(state).get(assignmentId) ?? "";
}

export async function saveCommentDraft(
  { store, storedValues }: SyncClient,
  assignmentId: string,
  comment: string,
): Promise<void> {
  if (comment === selectCommentDraft(store.getState(), assignmentId)) return;
  if (comment === "") await storedValues.removeEntry(commentDrafts, assignmentId);
  else await storedValues.setEntry(commentDrafts, assignmentId, comment);
}

/**
 * Takes decisions back and returns their comments to the drafts, or returns false when it is too
 * late. The drafts are stored first, so an interruption cannot lose a comment.
 */
export async function reopenAssignments(
  client: SyncClient,
  items: readonly OutboxItem[],
): Promise<boolean> {
  for (const item of items) {
    if (item.op === "complete" && item.payload.comment !== null)
      await saveCommentDraft(client, item.entityId, item.payload.comment);
  }
  return client.outbox.undoItems(items.map(({ id }) => id));
}
