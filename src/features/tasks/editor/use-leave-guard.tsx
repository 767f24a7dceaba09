import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useRef, useState } from "react";

import { useTranslation } from "@/i18n";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { goBack } from "@/ui/go-back";

type LeaveGuard = { leaveDialog: ReactElement; leaveEditor: () => void };

/** Asks before any way back loses input. `leaveEditor` closes the screen without the question. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    leaveEditor() {
      isLeavingRef.current = true;
      goBack();
    },
    leaveDialog: (
      <ConfirmDialog
        isOpen={blockedAction !== null}
        isDestructive
        title={t("tasks.editor.leaveTitle")}
        message={t("tasks.editor.leaveMessage")}
        confirmLabel={t("tasks.editor.leave")}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
