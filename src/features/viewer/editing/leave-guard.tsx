import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { ConfirmDialog } from "@/ui/confirm-dialog";

/** Asks before a back gesture or button loses text that could not be stored as a draft. */
export function LeaveGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      title={t("editor.discardTitle")}
      message={t("editor.draftFailed")}
      confirmLabel={t("editor.discard")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
