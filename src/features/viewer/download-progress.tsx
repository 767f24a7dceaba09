import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDownloadFraction } from "@/sync/files/file-selectors";
import type { LocalVersion } from "@/sync/views/local-rows";
import { spacing } from "@/theme/tokens";
import { ProgressBar } from "@/ui/progress";
import { Text } from "@/ui/text";
import { FileTile } from "@/ui/tiles";

export function DownloadProgress({ version }: { version: LocalVersion }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const fraction = useAppSelector((state) => selectDownloadFraction(state, version));
  return (
    <View style={styles.container}>
      <FileTile fileName={version.fileName} />
      <Text isCentered numberOfLines={2}>
        {version.fileName}
      </Text>
      <ProgressBar label={t("files.downloading")} fraction={fraction} />
      <Text variant="small" color="textSecondary" isTabular>
        {t("viewer.download.progress", {
          received: formatFileSize(Math.round(version.sizeBytes * fraction)),
          total: formatFileSize(version.sizeBytes),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: "100%",
    maxWidth: 320,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
