import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AuthorLine } from "@/features/people/author-line";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import type { LocalTask } from "@/sync/views/local-rows";
import { spacing } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { InlineGroup } from "@/ui/inline-group";
import { ProgressBar } from "@/ui/progress";
import { Text } from "@/ui/text";

import { TaskBadges } from "../task-badges";
import { getTaskProgress, isActiveTask, isOverdueTask } from "../task-status";

export function TaskSummary({ task }: { task: LocalTask }): ReactElement {
  const { id, subject, authorId, deadline, routing, createdAt } = task;
  const { t } = useTranslation();
  const { formatDateTime, formatDeadline } = useFormatters();
  const now = useNow();
  const syncState = useAppSelector((state) => selectSyncState(state, "task", id));
  const progress = getTaskProgress(task);
  const progressText = `${t("tasks.progress", progress)} · ${t(`tasks.routings.${routing}`)}`;
  return (
    <View style={styles.summary}>
      <InlineGroup>
        <TaskBadges task={task} syncState={syncState} />
        {deadline !== null && (
          <Badge
            tone={isOverdueTask(task, now) ? "danger" : "neutral"}
            label={
              isActiveTask(task)
                ? formatDeadline(deadline, now)
                : t("format.due", { date: formatDateTime(deadline, now) })
            }
          />
        )}
      </InlineGroup>
      <Text role="heading" variant="title" selectable>
        {subject}
      </Text>
      <AuthorLine employeeId={authorId} caption={formatDateTime(createdAt, now)} />
      {progress.totalCount > 1 && (
        <View style={styles.progress}>
          <ProgressBar label={progressText} fraction={progress.doneCount / progress.totalCount} />
          <Text variant="caption" color="textSecondary">
            {progressText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md }, progress: { gap: spacing.xs } });
