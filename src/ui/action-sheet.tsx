import { type ReactElement, useRef } from "react";

import type { ColorName } from "@/theme/colors";

import { Icon, type IconSource } from "./icon";
import { ListRow } from "./list-row";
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
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    // The rows stay on screen while the sheet closes, and a second tap must not change the choice.
    if (!sheetProps.isOpen) return;
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} isFullWidth onDismissed={runChosenAction}>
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
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}
