import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { useShowSnackbar } from "@/ui/snackbar";

import { useFileErrorMessage } from "./use-file-error-message";

type OfflineDownloads = {
  downloadForOffline: (document: LocalDocument, version: LocalVersion) => void;
  cancelDownload: (version: LocalVersion) => void;
};

/** Both actions tell the user about a failure themselves. */
export function useDownloadForOffline(): OfflineDownloads {
  const { t } = useTranslation();
  const { files } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const getFileErrorMessage = useFileErrorMessage();
  const showError = (error: unknown): void => showSnackbar({ message: getFileErrorMessage(error) });

  async function pinVersion(document: LocalDocument, version: LocalVersion): Promise<void> {
    const outcome = await files.pinVersion(document, version);
    if (outcome === "stored" || outcome === "paused") return;
    showSnackbar({ message: t(`files.failure.${outcome}`) });
  }

  return {
    downloadForOffline: (document, version) => void pinVersion(document, version).catch(showError),
    cancelDownload: (version) => void files.cancelDownload(version).catch(showError),
  };
}
