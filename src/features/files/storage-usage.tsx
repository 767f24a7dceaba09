import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectOfflineReadiness } from "@/sync/files/file-selectors";
import { selectFileSizes } from "@/sync/files/files-slice";
import { spacing } from "@/theme/tokens";
import { ProgressBar } from "@/ui/progress";
import { Text } from "@/ui/text";

import { useCacheUsage } from "./use-cache-usage";

export function StorageUsage(): ReactElement {
  const { t } = useTranslation();
  const { usageText, fraction } = useCacheUsage();
  const fileCount = Object.keys(useAppSelector(selectFileSizes)).length;
  const readiness = useAppSelector(selectOfflineReadiness);
  const notes: string[] = [t("files.storage.fileCount", { count: fileCount })];
  if (readiness.openCount > 0) notes.push(t("files.storage.readiness", readiness));
  if (fraction > 1) notes.push(t("files.storage.overLimit"));
  return (
    <View style={styles.usage}>
      <Text variant="title">{usageText}</Text>
      <ProgressBar label={t("files.storage.usageLabel")} fraction={fraction} />
      <View>
        {notes.map((note) => (
          <Text key={note} variant="small" color="textSecondary">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ usage: { gap: spacing.sm, paddingTop: spacing.sm } });
