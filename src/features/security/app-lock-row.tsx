import FingerPrintIcon from "@hugeicons/core-free-icons/FingerPrintIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { SettingsRow } from "@/ui/settings-row";

import { useLockPolicy } from "./lock-setting";

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon={FingerPrintIcon}
      label={t("security.title")}
      value={t(useLockPolicy() === "off" ? "common.off" : "common.on")}
      onPress={() => router.push("/settings/app-lock")}
    />
  );
}
