import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectAccount } from "@/sync/session/account-slice";

export function useLastSyncText(): string {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const now = useNow();
  const lastSyncAt = useAppSelector((state) => selectAccount(state)?.lastSyncAt);
  if (!lastSyncAt) return t("sync.neverSynced");
  return t("sync.lastSync", { time: formatRelativeDateTime(lastSyncAt, now) });
}
