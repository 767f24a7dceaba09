import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import type { SyncState } from "@/sync/outbox/outbox-selectors";
import { Badge } from "@/ui/badge";

/** The mark's words, for the accessible name of its row. */
export function useSyncStateLabel(syncState: SyncState): string | null {
  const { t } = useTranslation();
  return syncState === "synced" ? null : t(`sync.${syncState}`);
}

export function SyncMark({ syncState }: { syncState: SyncState }): ReactElement | null {
  const label = useSyncStateLabel(syncState);
  if (label === null) return null;
  return syncState === "failed" ? (
    <Badge label={label} tone="danger" icon={AlertCircleIcon} />
  ) : (
    <Badge label={label} tone="accent" icon={CloudUploadIcon} />
  );
}
