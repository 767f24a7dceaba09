import { and, eq, or, sql } from "drizzle-orm";

import type { AssignmentRow } from "../assignments/assignments.tables.js";
import { isAnyOf } from "../database/array-parameters.js";
import { defineStatement } from "../database/prepared-statements.js";
import type { WriteContext } from "../feed/write-context.js";
import { listParticipantIds, type TaskRoute } from "./routes/task-route.js";
import { taskParticipants, tasks, type TaskRow } from "./tasks.tables.js";

export function publishTask(context: WriteContext, route: TaskRoute): void {
  context.recordChange({
    entity: "tasks",
    id: route.task.id,
    employeeIds: listParticipantIds(route),
  });
}

export function publishAssignment(context: WriteContext, assignment: AssignmentRow): void {
  const change = { id: assignment.id, employeeIds: [assignment.performerId] };
  context.recordChange({ entity: "assignments", ...change });
  // The notification of a new assignment shares its id and its read mark.
  if (assignment.isRead) context.recordChange({ entity: "notifications", ...change });
}

const selectRelativeParticipants = defineStatement((executor) => {
  const isDescendant = and(
    isAnyOf(tasks.rootTaskId, sql.placeholder("rootIds")),
    sql`${tasks.ancestorIds} && ${sql.placeholder("finishedIds")}`,
  );
  return executor
    .select({ id: tasks.id, employeeId: taskParticipants.employeeId })
    .from(tasks)
    .innerJoin(taskParticipants, eq(taskParticipants.taskId, tasks.id))
    .where(or(isAnyOf(tasks.id, sql.placeholder("parentIds")), isDescendant))
    .prepare("select_relative_participants");
});

/** Resends the tasks that embed a summary of a new or finished task: its parent and descendants. */
export async function publishRelatives(
  context: WriteContext,
  newTasks: TaskRow[],
  finishedTasks: TaskRow[],
): Promise<void> {
  const parentIds = [...newTasks, ...finishedTasks].flatMap((task) => task.parentTaskId ?? []);
  if (parentIds.length === 0 && finishedTasks.length === 0) return;
  const rows = await selectRelativeParticipants(context.transaction, {
    parentIds,
    rootIds: finishedTasks.map(({ rootTaskId }) => rootTaskId),
    finishedIds: finishedTasks.map(({ id }) => id),
  });
  for (const { id, employeeId } of rows) {
    context.recordChange({ entity: "tasks", id, employeeIds: [employeeId] });
  }
}
