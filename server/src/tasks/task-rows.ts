import { and, eq, exists, gte, or, sql, type SQL } from "drizzle-orm";

import { formatProgress } from "../assignments/assignment-rows.js";
import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { loadRoutes } from "./route-queries.js";
import type { Task, TaskSummary } from "./tasks.schemas.js";
import { taskParticipants, tasks } from "./tasks.tables.js";

export async function loadTasks(executor: Executor, condition: SQL | undefined): Promise<Task[]> {
  const routes = await loadRoutes(executor, condition);
  if (routes.length === 0) return [];
  const { id, subject, authorId, state, parentTaskId } = tasks;
  const relatives = await executor
    .select({ summary: { id, subject, authorId, state }, parentTaskId })
    .from(tasks)
    .where(
      or(
        isAnyOf(
          id,
          routes.flatMap(({ task }) => task.ancestorIds),
        ),
        isAnyOf(
          parentTaskId,
          routes.map(({ task }) => task.id),
        ),
      ),
    )
    .orderBy(tasks.createdAt, id);
  const summaryById = new Map(relatives.map(({ summary }) => [summary.id, summary]));
  const subtasksById = new Map(routes.map(({ task }) => [task.id, new Array<TaskSummary>()]));
  for (const relative of relatives) {
    if (relative.parentTaskId) subtasksById.get(relative.parentTaskId)?.push(relative.summary);
  }

  return routes.map(({ task, assignments }) => ({
    id: task.id,
    serverId: task.id,
    parentTaskId: task.parentTaskId,
    subject: task.subject,
    body: task.body,
    kind: task.kind,
    routing: task.routing,
    authorId: task.authorId,
    performerIds: task.performerIds,
    deadline: task.deadline?.toISOString() ?? null,
    attachmentRefs: task.attachmentRefs,
    state: task.state,
    steps: assignments.map((assignment) => ({
      assignmentId: assignment.id,
      stepIndex: assignment.stepIndex,
      ...formatProgress(assignment),
    })),
    ancestors: task.ancestorIds.flatMap((ancestorId) => summaryById.get(ancestorId) ?? []),
    subtasks: subtasksById.get(task.id) ?? [],
    createdAt: task.createdAt.toISOString(),
    updatedAt: task.updatedAt.toISOString(),
  }));
}

export function loadTaskRows(
  executor: Executor,
  employeeId: string,
  ids: string[],
  retentionStart: Date | null,
): Promise<Task[]> {
  const participation = executor
    .select({ one: sql`1` })
    .from(taskParticipants)
    .where(and(eq(taskParticipants.taskId, tasks.id), eq(taskParticipants.employeeId, employeeId)));
  const isRetained =
    retentionStart === null
      ? undefined
      : or(eq(tasks.state, "inProgress"), gte(tasks.updatedAt, retentionStart));
  return loadTasks(executor, and(isAnyOf(tasks.id, ids), exists(participation), isRetained));
}
