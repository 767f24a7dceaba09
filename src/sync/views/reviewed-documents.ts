import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import type { ReviewedDocument } from "@/api/generated/types.gen";

import type { OutboxAction } from "../outbox/outbox-item";
import { applyFieldChanges } from "./apply-document-item";
import type { LocalDocument } from "./local-rows";

/** A document as the user was shown it, which is all that an approval or signature applies to. */
export type DocumentSnapshot = Pick<LocalDocument, "id" | "name" | "fields"> & {
  versionIds: string[];
};

export function captureDocument({ id, name, fields, versions }: LocalDocument): DocumentSnapshot {
  return { id, name, fields, versionIds: versions.map((version) => version.id) };
}

/** Extends the snapshot with an edit that the user made after it was captured. */
export function applyOwnEdit(snapshot: DocumentSnapshot, action: OutboxAction): DocumentSnapshot {
  if (action.entity === "document" && action.op === "update" && action.entityId === snapshot.id) {
    return applyFieldChanges(snapshot, action.payload.changes);
  }
  if (action.entity === "documentVersion" && action.payload.documentId === snapshot.id) {
    return { ...snapshot, versionIds: [...new Set([...snapshot.versionIds, action.entityId])] };
  }
  return snapshot;
}

/** The gateway computes `fieldsHash` in the same way and compares the two. */
export function buildReviewedDocument({
  id,
  name,
  fields,
  versionIds,
}: DocumentSnapshot): ReviewedDocument {
  const entries = Object.entries(fields)
    .filter(([, value]) => value !== "")
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
  return {
    documentId: id,
    versionIds,
    fieldsHash: bytesToHex(sha256(utf8ToBytes(JSON.stringify([name, entries])))),
  };
}
