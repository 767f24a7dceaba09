import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import type { ReactElement } from "react";
import Animated, { FadeOut } from "react-native-reanimated";

import { useTranslation } from "@/i18n";
import type { SyncState } from "@/sync/outbox/outbox-selectors";
import { durationsMs } from "@/theme/tokens";
import { Badge } from "@/ui/badge";

/** The mark's words, for the accessible name of its row. */
export function useSyncStateLabel(syncState: SyncState): string | null {
  const { t } = useTranslation();
  return syncState === "synced" ? null : t(`sync.${syncState}`);
}

export function SyncMark({ syncState }: { syncState: SyncState }): ReactElement | null {
  const label = useSyncStateLabel(syncState);
  if (label === null) return null;
  if (syncState === "failed") return <Badge label={label} tone="danger" icon={AlertCircleIcon} />;
  return (
    <Animated.View exiting={FadeOut.duration(durationsMs.standard)}>
      <Badge label={label} tone="accent" icon={CloudUploadIcon} />
    </Animated.View>
  );
}
