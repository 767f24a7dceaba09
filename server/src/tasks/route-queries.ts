import { and, eq, inArray, type SQL } from "drizzle-orm";

import { assignments, type AssignmentRow } from "../assignments/assignments.tables.js";
import { isAnyOf } from "../database/array-parameters.js";
import type { Executor, Transaction } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { listParticipantIds, type TaskRoute } from "./routes/task-route.js";
import { tasks } from "./tasks.tables.js";

/** Two queries, because a join would repeat a task's text for each of its assignments. */
export async function loadRoutes(
  executor: Executor,
  condition: SQL | undefined,
): Promise<TaskRoute[]> {
  const taskRows = await executor.select().from(tasks).where(condition);
  if (taskRows.length === 0) return [];
  const routeById = new Map(
    taskRows.map((task) => [task.id, { task, assignments: new Array<AssignmentRow>() }]),
  );
  const assignmentRows = await executor
    .select()
    .from(assignments)
    .where(isAnyOf(assignments.taskId, [...routeById.keys()]))
    .orderBy(assignments.taskId, assignments.sequenceNumber);
  for (const assignment of assignmentRows) {
    routeById.get(assignment.taskId)?.assignments.push(assignment);
  }
  return [...routeById.values()];
}

/**
 * Every write locks the root of its task tree. That orders concurrent decisions, and keeps the
 * ancestor and subtask summaries in the feed current when relatives change at the same time.
 */
export async function lockRoutes(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<TaskRoute[]> {
  const rootIds = transaction.select({ id: tasks.rootTaskId }).from(tasks).where(condition);
  const lockedRoots = await transaction
    .select({ id: tasks.id })
    .from(tasks)
    .where(inArray(tasks.id, rootIds))
    .orderBy(tasks.id)
    .for("no key update");
  // A new statement sees what the previous holder of the lock committed.
  const isLocked = isAnyOf(
    tasks.rootTaskId,
    lockedRoots.map(({ id }) => id),
  );
  return loadRoutes(transaction, and(condition, isLocked));
}

export async function lockParticipantRoute(
  transaction: Transaction,
  employeeId: string,
  taskId: string,
): Promise<TaskRoute> {
  const route = (await lockRoutes(transaction, eq(tasks.id, taskId))).at(0);
  if (!route || !listParticipantIds(route).includes(employeeId)) {
    throw new ProblemError("not_found", `task ${taskId} does not exist`);
  }
  return route;
}
