import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { getItemLinks } from "@/sync/outbox/item-links";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectFailedItems } from "@/sync/outbox/outbox-selectors";
import type { RootState } from "@/sync/store";

const COUNTDOWN_INTERVAL_MS = 1000;

export function selectIsHeldByFailure(state: RootState, item: OutboxItem): boolean {
  const { linkedKeys } = getItemLinks(item);
  return selectFailedItems(state).some(
    (failedItem) =>
      failedItem.createdAt < item.createdAt &&
      getItemLinks(failedItem).writtenKeys.some((key) => linkedKeys.includes(key)),
  );
}

export function WaitReason({ item }: { item: OutboxItem }): ReactElement | string {
  const { nextAttemptAt } = item;
  const { t } = useTranslation();
  const { connection, problem } = useAppSelector(selectSyncStatus);
  const isHeld = useAppSelector((state) => selectIsHeldByFailure(state, item));
  if (isHeld) return t("profile.waitingForFailure");
  if (problem === "sessionExpired") return t("profile.waitingForSignIn");
  if (connection === "offline") return t("profile.waitingForConnection");
  return nextAttemptAt === null ? (
    t("profile.waitingToSend")
  ) : (
    <Countdown nextAttemptAt={nextAttemptAt} />
  );
}

function Countdown({ nextAttemptAt }: { nextAttemptAt: string }): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const delayMs = Date.parse(nextAttemptAt) - useNow(COUNTDOWN_INTERVAL_MS).getTime();
  return t("profile.nextAttempt", { duration: formatDuration(delayMs) });
}
