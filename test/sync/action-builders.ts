import { randomUUID } from "node:crypto";

import { type OutboxAction, type OutboxItem, UNSENT_STATE } from "@/sync/outbox/outbox-item";

type PayloadOf<Entity, Op> = Partial<Extract<OutboxAction, { entity: Entity; op: Op }>["payload"]>;

export const EMPTY_FILE = {
  fileName: "memo.txt",
  mime: "text/plain",
  sizeBytes: 0,
  hashSha256: "e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855",
};

export function buildCompletion(
  entityId: string,
  payload: PayloadOf<"assignment", "complete"> = {},
): OutboxAction {
  return {
    entity: "assignment",
    op: "complete",
    entityId,
    title: "Check the report",
    payload: {
      result: "done",
      comment: null,
      forwardedToId: null,
      reviewedDocuments: [],
      ...payload,
    },
  };
}

export function buildReadMark(entityId: string): OutboxAction {
  return { entity: "assignment", op: "update", entityId, title: "", payload: { isRead: true } };
}

export function buildTaskStart(
  entityId: string,
  payload: PayloadOf<"task", "create"> = {},
): OutboxAction {
  return {
    entity: "task",
    op: "create",
    entityId,
    title: "Prepare the budget",
    payload: {
      parentTaskId: null,
      subject: "Prepare the budget",
      body: "",
      kind: "simple",
      routing: "parallel",
      performerIds: ["colleague"],
      deadline: null,
      attachmentRefs: [],
      ...payload,
    },
  };
}

export function buildNewVersion(
  documentId: string,
  payload: PayloadOf<"documentVersion", "create"> = {},
): OutboxAction {
  return {
    entity: "documentVersion",
    op: "create",
    entityId: randomUUID(),
    title: "Travel memo",
    payload: {
      documentId,
      baseVersionId: "base",
      asExtraVersion: false,
      version: EMPTY_FILE,
      ...payload,
    },
  };
}

export function buildRename(entityId: string, baseValue: string, value: string): OutboxAction {
  const payload = { changes: [{ key: null, baseValue, value }] };
  return { entity: "document", op: "update", entityId, title: value, payload };
}

export function buildItem(
  action: OutboxAction,
  overrides: Partial<typeof UNSENT_STATE> = {},
): OutboxItem {
  return {
    ...action,
    ...UNSENT_STATE,
    ...overrides,
    id: randomUUID(),
    createdAt: new Date().toISOString(),
  };
}

export function buildServerSignature(assignmentId: string): OutboxAction {
  return {
    entity: "signature",
    op: "sign",
    entityId: randomUUID(),
    title: "Travel memo",
    payload: {
      documentId: "memo",
      versionId: "base",
      hashSha256: EMPTY_FILE.hashSha256,
      kind: "approval",
      certThumbprint: "ab".repeat(32),
      signedAt: new Date().toISOString(),
      assignmentId,
      reviewedDocuments: [],
    },
  };
}
