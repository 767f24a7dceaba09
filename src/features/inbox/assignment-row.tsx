import { memo, type ReactElement, useState } from "react";
import { View } from "react-native";
import { shallowEqual } from "react-redux";

import type { Assignment } from "@/api/generated/types.gen";
import { selectCommentDraft } from "@/features/assignments/comment-drafts";
import { getPrimaryAction } from "@/features/assignments/decision-rules";
import { useSyncStateLabel } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import { createThemedStyles } from "@/theme/theme";
import { sizes, spacing } from "@/theme/tokens";
import { Avatar } from "@/ui/avatar";
import { CheckboxMark } from "@/ui/choice-rows";
import { Divider } from "@/ui/divider";
import { Pressable } from "@/ui/pressable";

import { RowContent } from "./row-content";
import { isUnread, listRowLabelParts } from "./row-model";
import { SwipeAction } from "./swipe-action";

type AssignmentRowProps = {
  assignment: Assignment;
  now: Date;
  isHighlighted: boolean;
  /** Undefined outside selection mode. */
  isChecked: boolean | undefined;
  onOpen: (id: string) => void;
  onDecide: (assignment: Assignment) => Promise<void>;
  onToggle: (id: string) => void;
};

function Row(props: AssignmentRowProps): ReactElement {
  const { assignment, now, isHighlighted, isChecked, onOpen, onDecide, onToggle } = props;
  const { id } = assignment;
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isDragging, setIsDragging] = useState(false);
  const syncState = useAppSelector((state) => selectSyncState(state, "assignment", id));
  const syncLabel = useSyncStateLabel(syncState);
  const draft = useAppSelector((state) => selectCommentDraft(state, id)).trim();

  const isDecidable = assignment.state !== "completed" && syncState !== "failed";
  const isCheckbox = isDecidable && isChecked !== undefined;
  const action = getPrimaryAction(assignment.kind);
  const isSwipeable = isDecidable && !isCheckbox && action !== "sign";
  const actionLabel = t(`assignments.actions.${action}`);
  // A swipe sends the draft, so the row shows it.
  const draftText = isDecidable && draft !== "" ? t("inbox.row.draft", { text: draft }) : null;
  const highlightStyle = (isHighlighted || isChecked) && styles.highlighted;
  const labelParts = listRowLabelParts(assignment, { t, formatters, now });

  return (
    <SwipeAction
      rowId={id}
      label={isSwipeable ? actionLabel : null}
      onSwipe={() => onDecide(assignment)}
      isDragging={isDragging}
      onDragChange={setIsDragging}
    >
      <Pressable
        disabled={isDragging}
        role={isCheckbox ? "checkbox" : "button"}
        aria-checked={isCheckbox ? isChecked : undefined}
        aria-label={[...labelParts, syncLabel, draftText].filter(Boolean).join(", ")}
        accessibilityState={{ selected: isHighlighted }}
        accessibilityActions={[
          ...(isSwipeable ? [{ name: "decide", label: actionLabel }] : []),
          ...(isDecidable ? [{ name: "select", label: t("inbox.row.select") }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === "decide") void onDecide(assignment);
          if (actionName === "select") onToggle(id);
        }}
        onPress={() => (isCheckbox ? onToggle(id) : onOpen(id))}
        onLongPress={isDecidable ? () => onToggle(id) : undefined}
        style={[styles.row, highlightStyle]}
      >
        {isCheckbox ? (
          <View style={styles.checkbox}>
            <CheckboxMark isChecked={isChecked} />
          </View>
        ) : (
          <Avatar
            name={assignment.authorName}
            hasDot={isUnread(assignment)}
            isOnSurface={isHighlighted}
          />
        )}
        <RowContent assignment={assignment} syncState={syncState} draftText={draftText} now={now} />
      </Pressable>
      <View style={highlightStyle}>
        <Divider inset="text" />
      </View>
    </SwipeAction>
  );
}

/** A row with a queued item is rebuilt on every outbox change, so it is compared by its fields. */
export const AssignmentRow = memo(
  Row,
  ({ assignment: previousAssignment, ...previousProps }, { assignment, ...props }) =>
    shallowEqual(previousAssignment, assignment) && shallowEqual(previousProps, props),
);

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.surface },
  checkbox: {
    width: sizes.rowLeading,
    height: sizes.rowLeading,
    alignItems: "center",
    justifyContent: "center",
  },
}));
