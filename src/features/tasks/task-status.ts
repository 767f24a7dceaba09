import type { CreateTaskRequest } from "@/api/generated/types.gen";
import { getTaskStatus } from "@/features/related-tasks/get-task-status";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectRowItems } from "@/sync/outbox/outbox-selectors";
import type { RootState } from "@/sync/store";
import type { LocalTask } from "@/sync/views/local-rows";

export function isActiveTask(task: LocalTask): boolean {
  const status = getTaskStatus(task);
  return status === "queued" || status === "inProgress";
}

export function isOverdueTask(task: LocalTask, now: Date): boolean {
  return task.deadline !== null && Date.parse(task.deadline) < now.getTime() && isActiveTask(task);
}

/** A forwarded step counts once its recipient has finished it. */
export function getTaskProgress({ steps, performerIds }: LocalTask): {
  doneCount: number;
  totalCount: number;
} {
  const doneSteps = steps.filter(({ result }) => result === "done" || result === "approved");
  const doneIndexes = new Set(doneSteps.map(({ stepIndex }) => stepIndex));
  return { doneCount: doneIndexes.size, totalCount: performerIds.length };
}

/** The outbox item that starts the task, until the gateway has confirmed it. */
export function selectStartItem(
  state: RootState,
  taskId: string,
): (OutboxItem & CreateTaskRequest) | undefined {
  return selectRowItems(state, "task", taskId).find(
    (item) => item.entity === "task" && item.op === "create",
  );
}
