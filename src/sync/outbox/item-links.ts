import type { ReviewedDocument } from "@/api/generated/types.gen";

import type { OutboxAction, OutboxItem } from "./outbox-item";

export type LinkedEntity =
  | "assignment"
  | "task"
  | "document"
  | "documentVersion"
  | "signature"
  | "notification";

type ItemLinks = {
  /** Rows that do not exist without the item. */
  createdKeys: string[];
  /** Rows that it creates or changes. */
  writtenKeys: string[];
  /** Rows that it writes or refers to. */
  linkedKeys: string[];
};

/** Ids from the back end are unique only within their entity. */
export function getRowKey(entity: LinkedEntity, id: string): string {
  return `${entity}/${id}`;
}

export function getItemLinks(action: OutboxAction): ItemLinks {
  const { created = [], changed = [], referred = [] } = listLinks(action);
  return {
    createdKeys: created,
    writtenKeys: [...created, ...changed],
    linkedKeys: [...created, ...changed, ...referred],
  };
}

/** The later items that cannot be sent without `item`, which Discard removes together with it. */
export function findDependants(items: readonly OutboxItem[], item: OutboxItem): OutboxItem[] {
  const missingKeys = new Set(getItemLinks(item).createdKeys);
  const dependants: OutboxItem[] = [];
  for (const laterItem of items) {
    if (laterItem.createdAt <= item.createdAt || laterItem.status === "confirmed") continue;
    const { createdKeys, linkedKeys } = getItemLinks(laterItem);
    if (!linkedKeys.some((key) => missingKeys.has(key))) continue;
    dependants.push(laterItem);
    for (const key of createdKeys) missingKeys.add(key);
  }
  return dependants;
}

function listLinks(action: OutboxAction): {
  created?: string[];
  changed?: string[];
  referred?: string[];
} {
  const ownKey = getRowKey(
    action.entity === "documentMark" ? "document" : action.entity,
    action.entityId,
  );
  switch (action.entity) {
    case "assignment":
      if (action.op === "update") return { changed: [ownKey] };
      return { changed: [ownKey], referred: listReviewedKeys(action.payload.reviewedDocuments) };
    case "task": {
      if (action.op === "update") return { changed: [ownKey] };
      const { parentTaskId, attachmentRefs } = action.payload;
      const documentRefs = attachmentRefs.filter(({ kind }) => kind === "document");
      const parentKeys = parentTaskId === null ? [] : [getRowKey("task", parentTaskId)];
      return {
        created: [ownKey],
        referred: [...parentKeys, ...documentRefs.map(({ refId }) => getRowKey("document", refId))],
      };
    }
    case "document":
      if (action.op !== "create") return { changed: [ownKey] };
      return { created: [ownKey, getRowKey("documentVersion", action.payload.versionId)] };
    case "documentVersion":
      return {
        created: [ownKey],
        changed: [getRowKey("document", action.payload.documentId)],
        referred: [getRowKey("documentVersion", action.payload.baseVersionId)],
      };
    case "signature": {
      const { documentId, versionId, assignmentId, reviewedDocuments } = action.payload;
      return {
        // The completion of a sign assignment cannot succeed without its signatures.
        created: assignmentId === null ? [ownKey] : [ownKey, getRowKey("assignment", assignmentId)],
        changed: [getRowKey("document", documentId)],
        referred: [getRowKey("documentVersion", versionId), ...listReviewedKeys(reviewedDocuments)],
      };
    }
    case "documentMark":
    case "notification":
      return { changed: [ownKey] };
  }
}

function listReviewedKeys(reviewedDocuments: readonly ReviewedDocument[]): string[] {
  return reviewedDocuments.flatMap(({ documentId, versionIds }) => [
    getRowKey("document", documentId),
    ...versionIds.map((versionId) => getRowKey("documentVersion", versionId)),
  ]);
}
