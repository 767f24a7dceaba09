import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectDocumentTypes } from "@/sync/views/row-selectors";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { DetailSkeleton } from "@/ui/skeleton";

import { NewDocumentForm } from "./new-document-form";

export function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const hasTypes = useAppSelector((state) => selectDocumentTypes(state).size > 0);
  if (isLoaded && hasTypes) return <NewDocumentForm />;
  return (
    <Screen>
      <ScreenHeader title={t("documents.new.title")} navigation="close" />
      {isLoaded ? (
        <EmptyState
          icon={File02Icon}
          tone="neutral"
          title={t("documents.new.noTypes")}
          message={t("documents.new.noTypesHint")}
        />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}
