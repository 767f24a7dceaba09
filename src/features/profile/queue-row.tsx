import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FailedItem } from "@/features/sync-status/failed-item";
import { getItemTitle } from "@/features/sync-status/item-title";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { getItemFile, isFailedItem, type OutboxItem } from "@/sync/outbox/outbox-item";
import { spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

import { getReviewHref } from "./review-href";
import { ShareFileButton } from "./share-file-button";
import { selectIsHeldByFailure, WaitReason } from "./wait-reason";

function FailedRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const href = getReviewHref(item);
  const file = getItemFile(item);
  return (
    <FailedItem
      item={item}
      action={href ? { label: t("sync.review"), onPress: () => router.navigate(href) } : undefined}
    >
      {file && <ShareFileButton file={file} />}
    </FailedItem>
  );
}

export function QueueRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  // A held version is newer than the failed one, and Discard removes both.
  const heldFile = useAppSelector((state) => selectIsHeldByFailure(state, item))
    ? getItemFile(item)
    : null;
  if (isFailedItem(item)) return <FailedRow item={item} />;
  return (
    <View accessible={heldFile === null} style={styles.row}>
      <Icon icon={CloudUploadIcon} size={20} color="textSecondary" />
      <View style={styles.texts}>
        <Text variant="small" numberOfLines={3}>
          {getItemTitle(item, t)}
        </Text>
        <Text variant="caption" color="textSecondary">
          <WaitReason item={item} />
        </Text>
        {heldFile && <ShareFileButton file={heldFile} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
