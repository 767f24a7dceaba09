import { z } from "zod";

import { defineStoredCollection } from "@/sync/stored-values/definitions";
import type { SyncClient } from "@/sync/sync-client";

import { listBoundDocumentIds } from "./decision-rules";
import type { Snapshots } from "./shown-documents";

/**
 * By document id, what an assignment's screen has shown. A swipe, a rotation or a restart would
 * otherwise capture the document anew, and approve a version that arrived after the user read it.
 */
export const snapshotCollection = defineStoredCollection({
  key: "shownDocuments",
  schema: z.object({
    id: z.string(),
    name: z.string(),
    fields: z.record(z.string(), z.string()),
    versionIds: z.array(z.string()),
  }),
});

export async function saveSnapshots(
  { storedValues }: SyncClient,
  snapshots: Snapshots,
): Promise<void> {
  await Promise.all(
    Array.from(snapshots, ([id, snapshot]) =>
      storedValues.setEntry(snapshotCollection, id, snapshot),
    ),
  );
}

/** A snapshot outlives its decision until the gateway confirms it, since a refusal reopens it. */
export async function removeUnusedSnapshots({ store, storedValues }: SyncClient): Promise<void> {
  const state = store.getState();
  const openAssignments = [...state.replica.assignments.values()].filter(
    (row) => row.state !== "completed",
  );
  const usedIds = new Set(openAssignments.flatMap(listBoundDocumentIds));
  for (const id of snapshotCollection.selectEntries(state).keys()) {
    if (!usedIds.has(id)) await storedValues.removeEntry(snapshotCollection, id);
  }
}
