import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectCacheSizeBytes } from "@/sync/files/file-selectors";
import { Button } from "@/ui/button";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { useShowSnackbar } from "@/ui/snackbar";

import { useFileErrorMessage } from "./use-file-error-message";

export function ClearCacheButton(): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { files, store } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const getFileErrorMessage = useFileErrorMessage();
  const usedBytes = useAppSelector(selectCacheSizeBytes);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearCache(): Promise<void> {
    setIsConfirming(false);
    try {
      await files.clearCache();
      const freedBytes = Math.max(0, usedBytes - selectCacheSizeBytes(store.getState()));
      showSnackbar({ message: t("files.storage.cleared", { size: formatFileSize(freedBytes) }) });
    } catch (error) {
      showSnackbar({ message: getFileErrorMessage(error) });
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        isDestructive
        label={t("files.storage.clear")}
        isDisabled={usedBytes === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("files.storage.clearTitle")}
        message={t("files.storage.clearMessage")}
        confirmLabel={t("common.clear")}
        onConfirm={() => void clearCache()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
