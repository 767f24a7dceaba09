import { LIMITS } from "@/api/limits";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { DiskFullError } from "@/platform/file-storage";
import { useAdapters } from "@/state/app-state-provider";
import { FileTooLargeError } from "@/sync/files/import-file";

/** Returns the message for a failed import or save, and reports an error with no known cause. */
export function useFileErrorMessage(): (error: unknown, fallbackMessage?: string) => string {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { crashReporter } = useAdapters();
  return (error, fallbackMessage) => {
    if (error instanceof DiskFullError) return t("files.failure.diskFull");
    if (error instanceof FileTooLargeError) {
      return t("files.tooLarge", { limit: formatFileSize(LIMITS.fileSizeBytes) });
    }
    crashReporter.reportError(error);
    return fallbackMessage ?? t("common.saveFailed");
  };
}
