import { randomUUID } from "node:crypto";

import type { Document } from "../../src/documents/documents.schemas.js";
import type { TestUser } from "../support/test-user.js";
import { computeHash } from "./document-fixture.js";

export function sendTask(
  author: TestUser,
  performer: TestUser,
  documentId: string,
  kind = "approval",
) {
  const payload = {
    parentTaskId: null,
    subject: "Review the contract",
    body: "",
    kind,
    routing: "parallel",
    performerIds: [performer.id],
    deadline: null,
    attachmentRefs: [{ kind: "document", refId: documentId }],
  };
  return author.sendItem({ entity: "task", op: "create", entityId: randomUUID(), payload });
}

/** Starts a task with the document attached, and returns the performer's assignment id. */
export async function assignDocument(...parameters: Parameters<typeof sendTask>) {
  const { body } = await sendTask(...parameters).expect(200);
  const { changes } = await parameters[1].pullAll();
  return changes.assignments.filter(({ taskId }) => taskId === body.serverId)[0].id;
}

export function buildReviewedDocuments(shownDocuments: Document[]) {
  return shownDocuments.map(({ id, name, fields, versions }) => {
    const entries = Object.keys(fields)
      .toSorted()
      .map((key) => [key, fields[key]]);
    return {
      documentId: id,
      versionIds: versions.map((version) => version.id),
      fieldsHash: computeHash(JSON.stringify([name, entries])),
    };
  });
}

export function sendApproval(user: TestUser, assignmentId: string, shownDocuments: Document[]) {
  const reviewedDocuments = buildReviewedDocuments(shownDocuments);
  const payload = { result: "approved", comment: null, forwardedToId: null, reviewedDocuments };
  return user.sendItem({ entity: "assignment", op: "complete", entityId: assignmentId, payload });
}
