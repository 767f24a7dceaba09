import CloudOffIcon from "@hugeicons/core-free-icons/CloudOffIcon";
import type { ReactElement } from "react";

import { hasErrorCode } from "@/api/gateway-error";
import { getErrorMessage } from "@/features/sync-status/error-message";
import { DocumentNotFound } from "@/features/viewer/missing-document";
import { useTranslation } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { DetailSkeleton } from "@/ui/skeleton";

import type { DocumentLookup } from "./use-document";

type MissingDocumentProps = { lookup: Exclude<DocumentLookup, { status: "found" }> };

export function MissingDocument({ lookup }: MissingDocumentProps): ReactElement {
  const { t } = useTranslation();
  if (lookup.status !== "failed")
    return lookup.status === "loading" ? <DetailSkeleton /> : <DocumentNotFound />;
  const isOffline = hasErrorCode(lookup.error, "no_response");
  return (
    <EmptyState
      icon={CloudOffIcon}
      tone="neutral"
      title={t(isOffline ? "documents.card.unavailable" : "documents.card.notLoaded")}
      message={isOffline ? t("documents.card.unavailableHint") : getErrorMessage(lookup.error, t)}
      action={{ label: t("common.retry"), onPress: lookup.retry }}
    />
  );
}
