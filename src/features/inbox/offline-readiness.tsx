import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectOfflineReadiness } from "@/sync/files/file-selectors";
import { spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

/** How many open assignments have all their attachments on the device. */
export function OfflineReadiness(): ReactElement | null {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const { readyCount, openCount } = useAppSelector(selectOfflineReadiness);
  if (openCount === 0) return null;
  const isComplete = readyCount === openCount;
  return (
    // Documents load after the first frame. The line keeps its height, so the list does not jump.
    <View aria-hidden={!isLoaded} style={[styles.line, !isLoaded && styles.hidden]}>
      <Icon
        icon={isComplete ? CheckmarkCircle02Icon : CloudDownloadIcon}
        size={14}
        color={isComplete ? "success" : "textSecondary"}
      />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t("inbox.readyOffline", { readyCount, totalCount: openCount })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  hidden: { opacity: 0 },
  text: { flex: 1 },
});
