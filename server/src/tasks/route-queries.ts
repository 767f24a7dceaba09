import { and, eq, inArray, sql, type SQL } from "drizzle-orm";

import { assignments, type AssignmentRow } from "../assignments/assignments.tables.js";
import { isAnyOf } from "../database/array-parameters.js";
import type { Executor, Transaction } from "../database/database.js";
import { defineStatement } from "../database/prepared-statements.js";
import { ProblemError } from "../problems/problem-error.js";
import { listParticipantIds, type TaskRoute } from "./routes/task-route.js";
import { tasks, type TaskRow } from "./tasks.tables.js";

const selectTask = defineStatement((executor) =>
  executor
    .select()
    .from(tasks)
    .where(eq(tasks.id, sql.placeholder("taskId")))
    .prepare("select_task"),
);

const selectAssignments = defineStatement((executor) =>
  executor
    .select()
    .from(assignments)
    .where(isAnyOf(assignments.taskId, sql.placeholder("taskIds")))
    .orderBy(assignments.taskId, assignments.sequenceNumber)
    .prepare("select_assignments"),
);

/** A second query, because a join would repeat a task's text for each of its assignments. */
async function buildRoutes(executor: Executor, taskRows: TaskRow[]): Promise<TaskRoute[]> {
  if (taskRows.length === 0) return [];
  const routeById = new Map(
    taskRows.map((task) => [task.id, { task, assignments: new Array<AssignmentRow>() }]),
  );
  const assignmentRows = await selectAssignments(executor, { taskIds: [...routeById.keys()] });
  for (const assignment of assignmentRows) {
    routeById.get(assignment.taskId)?.assignments.push(assignment);
  }
  return [...routeById.values()];
}

export async function loadRoutes(
  executor: Executor,
  condition: SQL | undefined,
): Promise<TaskRoute[]> {
  return buildRoutes(executor, await executor.select().from(tasks).where(condition));
}

export async function loadRoute(
  executor: Executor,
  taskId: string,
): Promise<TaskRoute | undefined> {
  return (await buildRoutes(executor, await selectTask(executor, { taskId }))).at(0);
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
