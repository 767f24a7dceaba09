import { router } from "expo-router";
import type { ReactElement } from "react";

import { MissingRow } from "@/features/sync-status/missing-row";
import { useTranslation } from "@/i18n";

export function MissingTask(): ReactElement {
  const { t } = useTranslation();
  return (
    <MissingRow
      notSynced={{ title: t("tasks.missing.notSynced"), message: t("tasks.missing.notSyncedHint") }}
      notFound={{
        title: t("tasks.missing.notFound"),
        message: t("tasks.missing.notFoundHint"),
        action: { label: t("tasks.missing.openTasks"), onPress: () => router.dismissTo("/tasks") },
      }}
    />
  );
}
