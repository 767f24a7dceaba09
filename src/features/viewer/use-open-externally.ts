import { createNamedCopy } from "@/features/files/create-named-copy";
import { useFileErrorMessage } from "@/features/files/use-file-error-message";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import type { LocalVersion } from "@/sync/views/local-rows";
import { useShowSnackbar } from "@/ui/snackbar";

export function useOpenExternally(version: LocalVersion): () => void {
  const { t } = useTranslation();
  const { files, externalApps } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const getFileErrorMessage = useFileErrorMessage();
  return () => {
    createNamedCopy(files, version)
      .then((file) => externalApps.openFile(file))
      .catch((error: unknown) =>
        showSnackbar({ message: getFileErrorMessage(error, t("viewer.openFailed")) }),
      );
  };
}
