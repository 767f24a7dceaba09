import { router } from "expo-router";
import type { ReactElement } from "react";

import { MissingRow } from "@/features/sync-status/missing-row";
import { useTranslation } from "@/i18n";

export function MissingAssignment(): ReactElement {
  const { t } = useTranslation();
  return (
    <MissingRow
      notSynced={{
        title: t("assignments.missing.notSynced"),
        message: t("assignments.missing.notSyncedHint"),
      }}
      notFound={{
        title: t("assignments.missing.notFound"),
        message: t("assignments.missing.notFoundHint"),
        action: { label: t("assignments.missing.openInbox"), onPress: () => router.dismissTo("/") },
      }}
    />
  );
}
