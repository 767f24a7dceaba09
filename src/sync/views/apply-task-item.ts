import type { Assignment, CreateTaskRequest, TaskSummary } from "@/api/generated/types.gen";

import type { OutboxItem } from "../outbox/outbox-item";
import type { LayeredMap } from "../replica/layered-map";
import { applyDecision } from "./apply-assignment-item";
import { type LocalTask, updateRow } from "./local-rows";

type TaskContext = { userId: string; assignments: ReadonlyMap<string, Assignment> };

export function applyTaskItem(
  tasks: LayeredMap<LocalTask>,
  item: OutboxItem,
  { userId, assignments }: TaskContext,
): void {
  if (item.entity === "task" && item.op === "create") addTask(tasks, item, userId);
  else if (item.entity === "task") updateRow(tasks, item.entityId, abortTask);
  else if (item.entity === "assignment" && item.op === "complete") {
    const taskId = assignments.get(item.entityId)?.taskId;
    if (taskId === undefined) return;
    updateRow(tasks, taskId, (task) => ({
      ...task,
      steps: task.steps.map((step) =>
        step.assignmentId === item.entityId && step.state !== "completed"
          ? applyDecision(step, item)
          : step,
      ),
    }));
  }
}

function addTask(
  tasks: LayeredMap<LocalTask>,
  item: OutboxItem & CreateTaskRequest,
  authorId: string,
): void {
  const { entityId: id, payload, serverId, createdAt } = item;
  if (tasks.has(id)) return;
  const parent = payload.parentTaskId === null ? undefined : tasks.get(payload.parentTaskId);
  const task: LocalTask = {
    ...payload,
    id,
    serverId,
    authorId,
    state: serverId === null ? "queued" : "inProgress",
    steps: [],
    ancestors: parent ? [...parent.ancestors, buildSummary(parent)] : [],
    subtasks: [],
    createdAt,
    updatedAt: createdAt,
  };
  tasks.set(id, task);
  if (parent && !parent.subtasks.some((subtask) => subtask.id === id)) {
    tasks.set(parent.id, { ...parent, subtasks: [...parent.subtasks, buildSummary(task)] });
  }
}

function abortTask(task: LocalTask): LocalTask {
  if (task.state === "completed" || task.state === "aborted") return task;
  return {
    ...task,
    state: "aborted",
    steps: task.steps.map((step) => ({ ...step, state: "completed" })),
  };
}

function buildSummary({ id, subject, authorId, state }: LocalTask): TaskSummary {
  return { id, subject, authorId, state: state === "queued" ? "inProgress" : state };
}
