import Attachment02Icon from "@hugeicons/core-free-icons/Attachment02Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { StatusBadge } from "@/features/assignments/status-badge";
import { SyncMark } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import type { SyncState } from "@/sync/outbox/outbox-selectors";
import { spacing } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { Icon } from "@/ui/icon";
import { InlineGroup } from "@/ui/inline-group";
import { Text } from "@/ui/text";

import { getRowDate, isUnread } from "./row-model";

type RowContentProps = {
  assignment: Assignment;
  syncState: SyncState;
  draftText: string | null;
  now: Date;
};

export function RowContent({
  assignment,
  syncState,
  draftText,
  now,
}: RowContentProps): ReactElement {
  const { authorName, subject, kind, attachmentRefs } = assignment;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const date = getRowDate(assignment, { t, formatters, now });
  return (
    <View style={styles.content}>
      <View style={styles.topLine}>
        <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.author}>
          {authorName}
        </Text>
        {date && (
          <Text variant="caption" weight="medium" color={date.color}>
            {date.text}
          </Text>
        )}
      </View>
      <Text weight={isUnread(assignment) ? "medium" : "regular"} numberOfLines={2}>
        {subject}
      </Text>
      {draftText !== null && (
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {draftText}
        </Text>
      )}
      <InlineGroup style={styles.marks}>
        <Badge label={t(`assignments.kinds.${kind}`)} />
        <StatusBadge assignment={assignment} />
        {attachmentRefs.length > 0 && (
          <View style={styles.attachments}>
            <Icon icon={Attachment02Icon} size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {attachmentRefs.length}
            </Text>
          </View>
        )}
        <SyncMark syncState={syncState} />
      </InlineGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  topLine: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  author: { flex: 1 },
  marks: { paddingTop: spacing.xs },
  attachments: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
