import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import type { LocalDocument } from "@/sync/views/local-rows";
import { Badge } from "@/ui/badge";

import { getSignatureStatus } from "./signature-status";

export function SignaturePendingBadge({
  document,
}: {
  document: LocalDocument;
}): ReactElement | null {
  const { t } = useTranslation();
  const isPending = document.signatures.some(
    (signature) => getSignatureStatus(signature) === "pending",
  );
  return isPending ? <Badge tone="accent" label={t("signing.pendingBadge")} /> : null;
}
