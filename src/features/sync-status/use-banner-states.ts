import { useAppSelector } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import {
  selectFailedItems,
  selectPendingCount,
  selectUnsyncedItems,
} from "@/sync/outbox/outbox-selectors";
import { syncNoticeValue } from "@/sync/session/session-values";

import { listBannerStates, type BannerState } from "./banner-state";

export function useBannerStates(): BannerState[] {
  const connection = useAppSelector((state) => selectSyncStatus(state).connection);
  const problem = useAppSelector((state) => selectSyncStatus(state).problem);
  const pendingCount = useAppSelector(selectPendingCount);
  const failedCount = useAppSelector((state) => selectFailedItems(state).length);
  const hasDelayedItem = useAppSelector((state) =>
    selectUnsyncedItems(state).some((item) => item.status === "queued" && item.attempts > 0),
  );
  const isServerRestored = useAppSelector(syncNoticeValue.selectValue) === "serverRestored";
  return listBannerStates({
    connection,
    problem,
    pendingCount,
    failedCount,
    hasDelayedItem,
    isServerRestored,
  });
}
