import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useRef, useState } from "react";

import { useTranslation } from "@/i18n";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { goBack } from "@/ui/go-back";

export type LeaveGuard = {
  leaveDialog: ReactElement;
  leaveEditor: (navigate?: () => void) => void;
};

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
    leaveEditor(navigate = goBack) {
      isLeavingRef.current = true;
      navigate();
    },
    leaveDialog: (
      <ConfirmDialog
        isOpen={blockedAction !== null}
        isDestructive
        title={t("drafts.leaveTitle")}
        message={t("drafts.leaveMessage")}
        confirmLabel={t("drafts.leave")}
        onCancel={() => setBlockedAction(null)}
        onConfirm={() => {
          setBlockedAction(null);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
      />
    ),
  };
}
