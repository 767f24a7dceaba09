import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { DetailSkeleton } from "@/ui/skeleton";

import { ContentMessage } from "./content-states";

export function DocumentNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentMessage
      icon={FileNotFoundIcon}
      tone="neutral"
      title={t("viewer.notFound.title")}
      message={t("viewer.notFound.message")}
    />
  );
}

/** Waits while start-up or a running sync may still bring the document. */
export function MissingDocumentScreen(): ReactElement {
  const { loadPhase, isSyncing } = useAppSelector(selectSyncStatus);
  return (
    <Screen>
      <ScreenHeader />
      {isSyncing || loadPhase !== "loaded" ? <DetailSkeleton /> : <DocumentNotFound />}
    </Screen>
  );
}
