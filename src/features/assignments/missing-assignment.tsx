import CloudOffIcon from "@hugeicons/core-free-icons/CloudOffIcon";
import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon";
import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { EmptyState } from "@/ui/empty-state";
import { DetailSkeleton } from "@/ui/skeleton";

/** A notification can open an assignment before its row has synced, so this pulls first. */
export function MissingAssignment(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const [phase, setPhase] = useState<"syncing" | "notSynced" | "notFound">("syncing");

  useEffect(() => {
    if (phase === "notSynced") return client.onPullComplete(() => setPhase("notFound"));
    if (phase === "syncing")
      void client
        .requestSync("push")
        .then((outcome) => setPhase(outcome === "synced" ? "notFound" : "notSynced"));
    return undefined;
  }, [client, phase]);

  if (phase === "syncing") return <DetailSkeleton />;
  if (phase === "notSynced") {
    return (
      <EmptyState
        icon={CloudOffIcon}
        tone="neutral"
        title={t("assignments.missing.notSynced")}
        message={t("assignments.missing.notSyncedHint")}
        action={{ label: t("common.retry"), onPress: () => setPhase("syncing") }}
      />
    );
  }
  return (
    <EmptyState
      icon={FileNotFoundIcon}
      tone="neutral"
      title={t("assignments.missing.notFound")}
      message={t("assignments.missing.notFoundHint")}
      action={{ label: t("assignments.missing.openInbox"), onPress: () => router.dismissTo("/") }}
    />
  );
}
