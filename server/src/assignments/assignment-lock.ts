import { and, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Transaction } from "../database/database.js";
import { defineStatement } from "../database/prepared-statements.js";
import { ProblemError } from "../problems/problem-error.js";
import { loadRoute } from "../tasks/route-queries.js";
import { isOpenAssignment, type TaskRoute } from "../tasks/routes/task-route.js";
import { tasks } from "../tasks/tasks.tables.js";
import { assignments, type AssignmentRow } from "./assignments.tables.js";

type LockedAssignment = { route: TaskRoute; assignment: AssignmentRow };

const rootTasks = alias(tasks, "root_tasks");

/** Takes the same lock as `lockRoutes`. */
const lockRootTask = defineStatement((executor) =>
  executor
    .select({ taskId: assignments.taskId })
    .from(assignments)
    .innerJoin(tasks, eq(tasks.id, assignments.taskId))
    .innerJoin(rootTasks, eq(rootTasks.id, tasks.rootTaskId))
    .where(
      and(
        eq(assignments.id, sql.placeholder("id")),
        eq(assignments.performerId, sql.placeholder("performerId")),
      ),
    )
    .for("no key update", { of: rootTasks })
    .prepare("lock_root_task"),
);

/** Another employee's assignment is reported as missing. */
export async function lockAssignment(
  transaction: Transaction,
  performerId: string,
  id: string,
): Promise<LockedAssignment> {
  const lock = (await lockRootTask(transaction, { id, performerId })).at(0);
  const route = lock && (await loadRoute(transaction, lock.taskId));
  const assignment = route?.assignments.find((candidate) => candidate.id === id);
  if (!route || !assignment) throw new ProblemError("not_found", `assignment ${id} does not exist`);
  return { route, assignment };
}

export async function lockOpenAssignment(
  transaction: Transaction,
  performerId: string,
  id: string,
): Promise<LockedAssignment> {
  const locked = await lockAssignment(transaction, performerId, id);
  if (isOpenAssignment(locked.assignment)) return locked;
  throw new ProblemError("already_completed", `assignment ${id} is already completed`);
}
