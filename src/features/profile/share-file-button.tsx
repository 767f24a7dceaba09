import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { NewVersion } from "@/api/generated/types.gen";
import { createNamedCopy } from "@/features/files/create-named-copy";
import { useFileErrorMessage } from "@/features/files/use-file-error-message";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { Button } from "@/ui/button";
import { useShowSnackbar } from "@/ui/snackbar";

/** A file that the gateway will not take exists only on the device, perhaps without its card. */
export function ShareFileButton({ file }: { file: NewVersion }): ReactElement {
  const { t } = useTranslation();
  const { files, externalApps } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const getFileErrorMessage = useFileErrorMessage();

  async function shareFile(): Promise<void> {
    try {
      await externalApps.shareFile(await createNamedCopy(files, file));
    } catch (error) {
      showSnackbar({ message: getFileErrorMessage(error, t("signing.share.failed")) });
    }
  }

  return (
    <Button
      variant="tonal"
      size="small"
      icon={Share08Icon}
      label={t("profile.saveCopy")}
      onPress={() => void shareFile()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start" } });
