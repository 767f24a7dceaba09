import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import type { ReactElement } from "react";

import { ReplicaGate } from "@/features/drafts/replica-gate";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDocumentTypes } from "@/sync/views/row-selectors";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";

import { NewDocumentForm } from "./new-document-form";

export function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation();

  const hasTypes = useAppSelector((state) => selectDocumentTypes(state).size > 0);
  return (
    <ReplicaGate>
      {hasTypes ? (
        <NewDocumentForm />
      ) : (
        <Screen>
          <ScreenHeader title={t("documents.new.title")} navigation="close" />
          <EmptyState
            icon={File02Icon}
            tone="neutral"
            title={t("documents.new.noTypes")}
            message={t("documents.new.noTypesHint")}
          />
        </Screen>
      )}
    </ReplicaGate>
  );
}
