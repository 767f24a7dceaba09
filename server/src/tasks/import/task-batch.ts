import { acquireAdvisoryLock } from "../../database/advisory-locks.js";
import { isAnyOf } from "../../database/array-parameters.js";
import type { Transaction } from "../../database/database.js";
import { ProblemError } from "../../problems/problem-error.js";
import { lockRoutes } from "../route-queries.js";
import { buildTaskRow } from "../routes/new-task.js";
import { listPendingPerformerIds } from "../routes/task-route.js";
import { assertActivePerformers, getEmployeeName, lockEmployees } from "../task-references.js";
import { tasks } from "../tasks.tables.js";
import { replayRoute, type ReplayedRoute } from "./route-replay.js";
import type { ImportedTask } from "./task-import.schemas.js";

function listEmployeeIds({ authorId, performerIds, results }: ImportedTask): string[] {
  return [
    authorId,
    ...performerIds,
    ...results.flatMap(({ forwardedToId }) => forwardedToId ?? []),
  ];
}

export async function filterNewTasks(
  transaction: Transaction,
  inputs: ImportedTask[],
): Promise<ImportedTask[]> {
  // A repeated batch waits for the first one, and then finds its ids known.
  await acquireAdvisoryLock(transaction, "taskImport");
  const knownTasks = await transaction
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      isAnyOf(
        tasks.id,
        inputs.map(({ id }) => id),
      ),
    );
  const knownIds = new Set(knownTasks.map(({ id }) => id));
  return inputs.filter(({ id }) => !knownIds.has(id));
}

export async function replayRoutes(
  transaction: Transaction,
  inputs: ImportedTask[],
): Promise<ReplayedRoute[]> {
  const now = new Date();
  const employeeLookup = await lockEmployees(transaction, inputs.flatMap(listEmployeeIds));
  const parentIds = inputs.flatMap(({ parentTaskId }) => parentTaskId ?? []);
  const parents = await lockRoutes(transaction, isAnyOf(tasks.id, parentIds));
  const taskById = new Map(parents.map(({ task }) => [task.id, task]));

  return inputs.map((input) => {
    const { id, parentTaskId } = input;
    if (taskById.has(id)) {
      throw new ProblemError("id_conflict", `task id ${id} occurs twice in the batch`);
    }
    const parent = parentTaskId === null ? null : taskById.get(parentTaskId);
    if (parent === undefined) {
      const detail = `task ${id}: parentTaskId ${parentTaskId} must exist or come earlier in the batch`;
      throw new ProblemError("not_found", detail, { field: "parentTaskId" });
    }
    const [authorName] = listEmployeeIds(input).map((id) => getEmployeeName(employeeLookup, id));
    const createdAt = input.createdAt ? new Date(input.createdAt) : now;
    const task = buildTaskRow({ ...input, authorName, createdAt }, parent);
    taskById.set(id, task);
    const replayedRoute = replayRoute(task, input, now);
    assertActivePerformers(employeeLookup, listPendingPerformerIds(replayedRoute.route));
    return replayedRoute;
  });
}
