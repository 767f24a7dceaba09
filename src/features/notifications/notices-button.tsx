import Notification01Icon from "@hugeicons/core-free-icons/Notification01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { IconButton } from "@/ui/icon-button";

import { selectUnreadNotices } from "./notice-selectors";

export function NoticesButton(): ReactElement {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectUnreadNotices(state).length);
  return (
    <IconButton
      icon={Notification01Icon}
      label={
        count > 0
          ? t("notifications.notices.unreadTitle", { count })
          : t("notifications.notices.title")
      }
      hasDot={count > 0}
      onPress={() => router.navigate("/notices")}
    />
  );
}
