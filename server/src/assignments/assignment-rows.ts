import { and, eq, gte, ne, or } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import type { Assignment, TaskStep } from "../tasks/tasks.schemas.js";
import { tasks } from "../tasks/tasks.tables.js";
import { assignments, type AssignmentRow } from "./assignments.tables.js";

/** The fields that an assignment shares with the step that other participants see. */
export function formatProgress(row: AssignmentRow): Omit<TaskStep, "assignmentId" | "stepIndex"> {
  return {
    performerId: row.performerId,
    state: row.state,
    result: row.result,
    resultComment: row.resultComment,
    forwardedToId: row.forwardedToId,
    receivedAt: row.receivedAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
  };
}

export async function loadAssignmentRows(
  executor: Executor,
  employeeId: string,
  ids: string[],
  retentionStart: Date | null,
): Promise<Assignment[]> {
  const isRetained =
    retentionStart === null
      ? undefined
      : or(ne(assignments.state, "completed"), gte(assignments.completedAt, retentionStart));
  const { kind, subject, body, deadline, authorId, authorName, attachmentRefs } = tasks;
  const rows = await executor
    .select({
      assignment: assignments,
      task: { kind, subject, instruction: body, deadline, authorId, authorName, attachmentRefs },
    })
    .from(assignments)
    .innerJoin(tasks, eq(tasks.id, assignments.taskId))
    .where(and(isAnyOf(assignments.id, ids), eq(assignments.performerId, employeeId), isRetained));
  return rows.map(({ assignment, task }) => ({
    id: assignment.id,
    taskId: assignment.taskId,
    isRead: assignment.isRead,
    ...task,
    deadline: task.deadline?.toISOString() ?? null,
    ...formatProgress(assignment),
  }));
}
