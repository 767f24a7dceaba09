import { ProblemError } from "../../problems/problem-error.js";
import { LIMITS } from "../../validation/limits.js";
import type { CreateTaskRequest } from "../task-requests.schemas.js";
import type { TaskRow } from "../tasks.tables.js";

type TaskInput = Omit<CreateTaskRequest["payload"], "parentTaskId"> &
  Pick<TaskRow, "id" | "authorId" | "authorName" | "createdAt">;

export function buildTaskRow(input: TaskInput, parent: TaskRow | null): TaskRow {
  const { id, subject, body, kind, routing, authorId, authorName, createdAt } = input;
  const ancestorIds = parent ? [...parent.ancestorIds, parent.id] : [];
  if (ancestorIds.length > LIMITS.subtaskDepth) {
    throw new ProblemError(
      "limit_exceeded",
      `task ${id}: subtask depth ${ancestorIds.length} exceeds ${LIMITS.subtaskDepth}`,
      { field: "parentTaskId", limit: LIMITS.subtaskDepth },
    );
  }
  const refByKey = new Map(input.attachmentRefs.map((ref) => [`${ref.kind} ${ref.refId}`, ref]));
  return {
    id,
    parentTaskId: parent?.id ?? null,
    rootTaskId: parent?.rootTaskId ?? id,
    ancestorIds,
    subject,
    body,
    kind,
    routing,
    authorId,
    authorName,
    // A sequential route may return to an employee; a parallel one asks each employee once.
    performerIds: routing === "parallel" ? [...new Set(input.performerIds)] : input.performerIds,
    deadline: input.deadline === null ? null : new Date(input.deadline),
    attachmentRefs: [...refByKey.values()],
    state: "inProgress",
    createdAt,
    updatedAt: createdAt,
  };
}
