import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { selectCacheSizeBytes } from "@/sync/files/file-selectors";
import { cacheLimitBytesValue } from "@/sync/files/file-settings";

export function useCacheUsage(): { usageText: string; fraction: number } {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const usedBytes = useAppSelector(selectCacheSizeBytes);
  const limitBytes = useAppSelector(cacheLimitBytesValue.selectValue);
  const sizeTexts = { used: formatFileSize(usedBytes), limit: formatFileSize(limitBytes) };
  return { usageText: t("files.storage.usage", sizeTexts), fraction: usedBytes / limitBytes };
}
