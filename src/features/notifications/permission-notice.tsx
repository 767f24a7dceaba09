import NotificationOff01Icon from "@hugeicons/core-free-icons/NotificationOff01Icon";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";

import { notificationSettingsValue } from "./notification-settings";
import { useNotificationPermission } from "./use-notification-permission";

export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { isDenied, requestPermission } = useNotificationPermission();
  if (!isDenied) return null;
  return (
    <Banner
      icon={NotificationOff01Icon}
      title={t("notifications.permission.title")}
      message={t("notifications.permission.message")}
      action={{ label: t("notifications.permission.turnOn"), onPress: requestPermission }}
      style={style}
    />
  );
}

/** The banner for Inbox. A user who has turned assignment alerts off in Profile is not reminded. */
export function PermissionNotice(): ReactElement | null {
  const isEnabled = useAppSelector(
    (state) => notificationSettingsValue.selectValue(state).isEnabledByType.assignment,
  );
  return isEnabled ? <PermissionBanner style={styles.notice} /> : null;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
