import type { TaskStep } from "@/api/generated/types.gen";
import type { TFunction } from "@/i18n";
import type { LocalTask } from "@/sync/views/local-rows";
import type { TimelineEntry } from "@/ui/timeline";

import { getStepStatus, STEP_APPEARANCES } from "./step-status";
import { isActiveTask } from "./task-status";

type RouteContext = {
  t: TFunction;
  userId: string | undefined;
  getName: (employeeId: string) => string;
  formatDate: (date: string) => string;
};

type RouteStep = Omit<TaskStep, "receivedAt">;

/** The decisions in the order in which they were made, then whom the task waits for. */
export function buildRouteEntries(task: LocalTask, context: RouteContext): TimelineEntry[] {
  const steps = task.steps.length > 0 ? task.steps : listFirstSteps(task);
  const decidedSteps = steps
    .filter(({ result }) => result !== null)
    .sort((first, second) => ((first.completedAt ?? "") < (second.completedAt ?? "") ? -1 : 1));
  const entries = [...decidedSteps, ...steps.filter(({ result }) => result === null)].map((step) =>
    buildEntry(step, task, context),
  );

  const lastEntry = entries.at(-1);
  const laterNames = listLaterPerformerIds(task, steps).map(context.getName);
  if (lastEntry && laterNames.length > 0) {
    const key = isActiveTask(task) ? "taskRoute.nextPerformers" : "taskRoute.notReached";
    const laterText = context.t(key, { names: laterNames.join(", ") });
    lastEntry.subtitle = [lastEntry.subtitle, laterText].filter(Boolean).join("\n");
  }
  return entries;
}

/** A queued task has no assignments yet, so its first steps follow from its performers. */
function listFirstSteps({ performerIds, routing, state }: LocalTask): RouteStep[] {
  const firstIds = routing === "sequential" ? performerIds.slice(0, 1) : performerIds;
  return firstIds.map((performerId, stepIndex) => ({
    assignmentId: performerId,
    performerId,
    stepIndex,
    state: state === "aborted" ? "completed" : "new",
    result: null,
    resultComment: null,
    forwardedToId: null,
    completedAt: null,
  }));
}

function listLaterPerformerIds(task: LocalTask, steps: readonly RouteStep[]): string[] {
  return task.performerIds.slice(Math.max(...steps.map(({ stepIndex }) => stepIndex)) + 1);
}

function buildEntry(
  step: RouteStep,
  { kind, state }: LocalTask,
  { t, userId, getName, formatDate }: RouteContext,
): TimelineEntry {
  const status = getStepStatus(step, kind);
  const person = step.performerId === userId ? "own" : "other";
  const details = [
    step.resultComment && t("taskRoute.quote", { text: step.resultComment }),
    step.completedAt && formatDate(step.completedAt),
  ];
  return {
    id: step.assignmentId,
    ...STEP_APPEARANCES[status],
    title: t(state === "queued" ? "taskRoute.unsent" : `taskRoute.${person}.${status}`, {
      name: getName(step.performerId),
      recipient: step.forwardedToId === null ? "" : getName(step.forwardedToId),
    }),
    subtitle: details.filter(Boolean).join(" · ") || undefined,
  };
}
