import { randomUUID } from "node:crypto";

import type { Assignment, CreateTaskRequest } from "@/api/generated";
import type { OutboxAction } from "@/sync/outbox/outbox-item";

export function buildCompletionAction(
  assignment: Pick<Assignment, "id" | "subject">,
  comment: string | null = null,
): OutboxAction {
  return {
    entity: "assignment",
    op: "complete",
    entityId: assignment.id,
    title: assignment.subject,
    payload: { result: "done", comment, forwardedToId: null, reviewedDocuments: [] },
  };
}

export function buildStartTaskAction(
  subject: string,
  overrides: Partial<CreateTaskRequest["payload"]> = {},
): OutboxAction {
  return {
    entity: "task",
    op: "create",
    entityId: randomUUID(),
    title: subject,
    payload: {
      parentTaskId: null,
      subject,
      body: "",
      kind: "simple",
      routing: "parallel",
      performerIds: ["colleague"],
      deadline: null,
      attachmentRefs: [],
      ...overrides,
    },
  };
}
