import { router } from "expo-router";
import type { ReactElement } from "react";

import { getTaskStatus } from "@/features/related-tasks/get-task-status";
import { useSyncStateLabel } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import type { LocalTask } from "@/sync/views/local-rows";
import { Badge } from "@/ui/badge";
import { Text } from "@/ui/text";

import { TaskBadges } from "../task-badges";
import type { TaskDraft } from "../task-drafts";
import { getTaskProgress, isActiveTask, isOverdueTask } from "../task-status";
import { RowLayout } from "./row-layout";

type TaskRowProps = { task: LocalTask; now: Date; isHighlighted: boolean; onPress: () => void };

/** Those whom the task waits for, or all its performers when it waits for nobody. */
function listShownEmployeeIds({ steps, performerIds }: LocalTask): string[] {
  const openSteps = steps.filter(({ state }) => state !== "completed");
  return openSteps.length > 0 ? openSteps.map(({ performerId }) => performerId) : performerIds;
}

export function TaskRow({ task, now, ...rowProps }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatShortDeadline } = useFormatters();
  const syncState = useAppSelector((state) => selectSyncState(state, "task", task.id));
  const syncLabel = useSyncStateLabel(syncState);
  const progress = t("tasks.progress", getTaskProgress(task));
  const deadline = task.deadline && formatShortDeadline(task.deadline, now);
  return (
    <RowLayout
      {...rowProps}
      subject={task.subject}
      employeeIds={listShownEmployeeIds(task)}
      date={isActiveTask(task) ? deadline : formatShortDate(task.updatedAt, now)}
      isOverdue={isOverdueTask(task, now)}
      markLabels={[
        t(`tasks.kinds.${task.kind}`),
        t(`taskRoute.states.${getTaskStatus(task)}`),
        progress,
        syncLabel,
      ]}
      marks={
        <>
          <TaskBadges task={task} syncState={syncState} />
          <Text variant="caption" color="textSecondary" isTabular>
            {progress}
          </Text>
        </>
      }
    />
  );
}

export function DraftRow({ draft, now }: { draft: TaskDraft; now: Date }): ReactElement {
  const { id, values, updatedAt } = draft;
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const labels = [t(`tasks.kinds.${values.kind}`), t("tasks.draft")];
  return (
    <RowLayout
      subject={values.subject.trim() || t("tasks.list.noSubject")}
      employeeIds={values.performerIds}
      date={formatShortDate(updatedAt, now)}
      markLabels={labels}
      marks={labels.map((label) => (
        <Badge key={label} label={label} />
      ))}
      onPress={() => router.navigate({ pathname: "/task/new", params: { draftId: id } })}
    />
  );
}
