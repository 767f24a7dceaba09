import type { ReactElement } from "react";

import type { ColorName } from "@/theme/colors";

import { Icon, type IconSource } from "./icon";
import { ListRow } from "./list-row";
import { runAfterDismissal } from "./run-after-dismissal";
import { Sheet } from "./sheet";

export type SheetAction = {
  label: string;
  icon: IconSource;
  onPress: () => void;
  /** A second line, such as the reason why the action is disabled. */
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
};

function getActionColor(action: SheetAction): ColorName {
  if (action.isDisabled) return "textSecondary";
  return action.isDestructive ? "danger" : "textPrimary";
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isFullWidth>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          aria-label={action.label}
          accessibilityHint={action.description}
          title={action.label}
          subtitle={action.description}
          titleColor={getActionColor(action)}
          leading={<Icon icon={action.icon} size={22} color={getActionColor(action)} />}
          disabled={action.isDisabled}
          onPress={() => {
            // The rows stay on screen while the sheet closes, and a second tap must not repeat the action.
            if (!sheetProps.isOpen) return;
            sheetProps.onClose();
            runAfterDismissal(action.onPress);
          }}
        />
      ))}
    </Sheet>
  );
}
