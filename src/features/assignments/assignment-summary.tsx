import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { AuthorLine } from "@/features/people/author-line";
import { SyncMark } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import { spacing } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { InlineGroup } from "@/ui/inline-group";
import { Text } from "@/ui/text";

import { isOverdue } from "./deadline-rules";
import { StatusBadge } from "./status-badge";

export function AssignmentSummary({ assignment }: { assignment: Assignment }): ReactElement {
  const { id, kind, state, deadline, subject, authorId, authorName, receivedAt } = assignment;
  const { t } = useTranslation();
  const { formatDateTime, formatDeadline } = useFormatters();
  const now = useNow();
  const syncState = useAppSelector((rootState) => selectSyncState(rootState, "assignment", id));
  return (
    <View style={styles.summary}>
      <InlineGroup>
        <Badge label={t(`assignments.kinds.${kind}`)} />
        <StatusBadge assignment={assignment} />
        {deadline !== null && (
          <Badge
            tone={isOverdue(assignment, now) ? "danger" : "neutral"}
            label={
              state === "completed"
                ? t("format.due", { date: formatDateTime(deadline, now) })
                : formatDeadline(deadline, now)
            }
          />
        )}
        <SyncMark syncState={syncState} />
      </InlineGroup>
      <Text role="heading" variant="title" selectable>
        {subject}
      </Text>
      <AuthorLine
        employeeId={authorId}
        fallbackName={authorName}
        caption={formatDateTime(receivedAt, now)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
