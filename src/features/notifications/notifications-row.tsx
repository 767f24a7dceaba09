import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { SettingsRow } from "@/ui/settings-row";

import { notificationSettingsValue } from "./notification-settings";
import { useNotificationPermission } from "./use-notification-permission";

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const { isDenied } = useNotificationPermission();
  const { isEnabledByType, reminder } = useAppSelector(notificationSettingsValue.selectValue);
  const isOn =
    !isDenied && (isEnabledByType.assignment || isEnabledByType.notice || reminder !== "off");
  return (
    <SettingsRow
      icon={Notification01Icon}
      label={t("notifications.settings.title")}
      value={t(isOn ? "common.on" : "common.off")}
      onPress={() => router.navigate("/settings/notifications")}
    />
  );
}
