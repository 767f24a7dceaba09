import ArrowTurnForwardIcon from "@hugeicons/core-free-icons/ArrowTurnForwardIcon";
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import TaskAdd01Icon from "@hugeicons/core-free-icons/TaskAdd01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { EmployeePicker } from "@/features/people/employee-pickers";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { ActionSheet, type SheetAction } from "@/ui/action-sheet";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { runAfterDismissal } from "@/ui/run-after-dismissal";

/** The window width from which four Russian labels fit the bar of the detail pane. */
const MIN_EXPANDED_WIDTH = 1180;

type FurtherActionsProps = {
  assignment: Assignment;
  onChooseRecipient: (employeeId: string) => void;
};

/** Forward and Create subtask: buttons where there is room, otherwise a sheet. */
export function FurtherActions({
  assignment: { taskId, performerId },
  onChooseRecipient,
}: FurtherActionsProps): ReactElement {
  const { t } = useTranslation();
  const isExpanded = useWindowDimensions().width >= MIN_EXPANDED_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const actions: SheetAction[] = [
    {
      label: t("assignments.actions.forward"),
      icon: ArrowTurnForwardIcon,
      onPress: () => setIsPickerOpen(true),
    },
    {
      label: t("assignments.actions.createSubtask"),
      icon: TaskAdd01Icon,
      onPress: () => router.navigate({ pathname: "/task/new", params: { parentTaskId: taskId } }),
    },
  ];
  return (
    <View style={[styles.actions, isExpanded && styles.expanded]}>
      {isExpanded ? (
        actions.map(({ label, onPress }) => (
          <Button key={label} variant="tonal" label={label} onPress={onPress} />
        ))
      ) : (
        <IconButton
          variant="tonal"
          icon={MoreHorizontalIcon}
          label={t("common.moreActions")}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <View style={styles.overlays}>
        <ActionSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} actions={actions} />
        <EmployeePicker
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          title={t("assignments.forwardPickerTitle")}
          excludedIds={[performerId]}
          onChoose={(id) => runAfterDismissal(() => onChooseRecipient(id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  // Takes nearly all the free width, so that the decision buttons stay compact on the right.
  expanded: { flexGrow: 8 },
  overlays: { position: "absolute" },
});
