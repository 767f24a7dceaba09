import { z } from "zod";

import { normalizeText } from "@/lib/text-length";
import type { RootState } from "@/sync/store";
import { defineStoredCollection } from "@/sync/stored-values/definitions";
import type { SyncClient } from "@/sync/sync-client";

/**
 * Comments by assignment id. A draft outlives its decision until the gateway confirms it, so Undo,
 * Discard and a refusal all leave the text in the field.
 */
const commentDrafts = defineStoredCollection({ key: "commentDrafts", schema: z.string() });

export function selectCommentDraft(state: RootState, assignmentId: string): string {
  return commentDrafts.selectEntries(state).get(assignmentId) ?? "";
}

export function saveCommentDraft(
  { storedValues }: SyncClient,
  assignmentId: string,
  comment: string,
): Promise<void> {
  if (comment === "") return storedValues.removeEntry(commentDrafts, assignmentId);
  return storedValues.setEntry(commentDrafts, assignmentId, comment);
}

export async function removeSentDrafts({ store, storedValues }: SyncClient): Promise<void> {
  const state = store.getState();
  for (const [id, draft] of commentDrafts.selectEntries(state)) {
    const isSent = state.replica.assignments.get(id)?.resultComment === normalizeText(draft);
    if (isSent) await storedValues.removeEntry(commentDrafts, id);
  }
}
