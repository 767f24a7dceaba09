import type { AssignmentRow } from "../../assignments/assignments.tables.js";
import { ProblemError } from "../../problems/problem-error.js";
import type { AssignmentResult, TaskKind } from "../tasks.schemas.js";
import type { TaskRow } from "../tasks.tables.js";

export type Decision = {
  result: AssignmentResult;
  comment: string | null;
  forwardedToId: string | null;
};

const RESULTS_BY_KIND: Record<TaskKind, AssignmentResult[]> = {
  simple: ["done", "forwarded"],
  review: ["done", "forwarded"],
  approval: ["approved", "rejected", "forwarded"],
  sign: ["approved", "rejected", "forwarded"],
};

export function assertValidDecision(
  task: TaskRow,
  assignment: AssignmentRow,
  { result, comment, forwardedToId }: Decision,
): void {
  const createError = (field: keyof Decision, reason: string): ProblemError =>
    new ProblemError("invalid_request", `task ${task.id}: ${reason}`, { field });

  if (!RESULTS_BY_KIND[task.kind].includes(result)) {
    throw createError("result", `result ${result} is not allowed for kind ${task.kind}`);
  }
  if (result === "rejected" && !comment) {
    throw createError("comment", "comment is required for result rejected");
  }
  if ((result === "forwarded") !== (forwardedToId !== null)) {
    throw createError("forwardedToId", "forwardedToId must be set for result forwarded only");
  }
  if (forwardedToId === assignment.performerId) {
    throw createError("forwardedToId", `forwardedToId ${forwardedToId} is the performer`);
  }
}
