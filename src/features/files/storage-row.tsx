import Database02Icon from "@hugeicons/core-free-icons/Database02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { SettingsRow } from "@/ui/settings-row";

import { useCacheUsage } from "./use-cache-usage";

export function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const { usageText } = useCacheUsage();
  return (
    <SettingsRow
      icon={Database02Icon}
      label={t("files.storage.title")}
      value={usageText}
      onPress={() => router.navigate("/settings/storage")}
    />
  );
}
