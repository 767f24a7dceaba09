import { and, eq, inArray } from "drizzle-orm";

import type { Transaction } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { lockRoutes } from "../tasks/route-queries.js";
import { isOpenAssignment, type TaskRoute } from "../tasks/routes/task-route.js";
import { tasks } from "../tasks/tasks.tables.js";
import { assignments, type AssignmentRow } from "./assignments.tables.js";

type LockedAssignment = { route: TaskRoute; assignment: AssignmentRow };

/** Another employee's assignment is reported as missing. */
export async function lockAssignment(
  transaction: Transaction,
  performerId: string,
  id: string,
): Promise<LockedAssignment> {
  const taskId = transaction
    .select({ id: assignments.taskId })
    .from(assignments)
    .where(and(eq(assignments.id, id), eq(assignments.performerId, performerId)));
  const route = (await lockRoutes(transaction, inArray(tasks.id, taskId))).at(0);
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
