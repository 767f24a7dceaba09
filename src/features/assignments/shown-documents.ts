import { shallowEqual } from "react-redux";

import { isFailedItem, type OutboxItem } from "@/sync/outbox/outbox-item";
import type { LocalDocument } from "@/sync/views/local-rows";
import {
  applyOwnEdit,
  captureDocument,
  type DocumentSnapshot,
} from "@/sync/views/reviewed-documents";

export type Snapshots = ReadonlyMap<string, DocumentSnapshot>;

type DocumentState = {
  /** Snapshots from an earlier visit, which take the place of a first capture. */
  savedSnapshots: Snapshots;
  documentIds: readonly string[];
  documents: ReadonlyMap<string, LocalDocument>;
  outboxItems: readonly OutboxItem[];
};

function matchesDocument(snapshot: DocumentSnapshot, document: LocalDocument): boolean {
  const { name, fields, versionIds } = captureDocument(document);
  return (
    snapshot.name === name &&
    shallowEqual(snapshot.fields, fields) &&
    shallowEqual([...snapshot.versionIds].sort(), versionIds.sort())
  );
}

/**
 * Captures a document when it is first seen, and afterwards follows only the user's own edits.
 * Returns `snapshots` itself when nothing has changed.
 */
export function updateSnapshots(
  snapshots: Snapshots,
  { savedSnapshots, documentIds, documents, outboxItems }: DocumentState,
): Snapshots {
  const nextSnapshots = new Map<string, DocumentSnapshot>();
  for (const id of documentIds) {
    const previousSnapshot = snapshots.get(id) ?? savedSnapshots.get(id);
    const snapshot = updateSnapshot(previousSnapshot, documents.get(id), outboxItems);
    if (snapshot) nextSnapshots.set(id, snapshot);
  }
  const isUnchanged =
    nextSnapshots.size === snapshots.size &&
    [...nextSnapshots].every(([id, snapshot]) => snapshot === snapshots.get(id));
  return isUnchanged ? snapshots : nextSnapshots;
}

function updateSnapshot(
  snapshot: DocumentSnapshot | undefined,
  document: LocalDocument | undefined,
  outboxItems: readonly OutboxItem[],
): DocumentSnapshot | undefined {
  if (document === undefined) return snapshot;
  if (snapshot === undefined) return captureDocument(document);
  if (matchesDocument(snapshot, document)) return snapshot;
  const editedSnapshot = outboxItems
    .filter((item) => !isFailedItem(item))
    .reduce(applyOwnEdit, snapshot);
  return matchesDocument(editedSnapshot, document) ? editedSnapshot : snapshot;
}

/** The documents that differ from their snapshots. */
export function listChangedDocuments(
  snapshots: Snapshots,
  documents: DocumentState["documents"],
): LocalDocument[] {
  return [...snapshots].flatMap(([id, snapshot]) => {
    const document = documents.get(id);
    return document && !matchesDocument(snapshot, document) ? [document] : [];
  });
}
