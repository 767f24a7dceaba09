import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLastSyncText } from "@/features/sync-status/use-last-sync-text";
import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { isFailedItem } from "@/sync/outbox/outbox-item";
import { selectFailedItems, selectUnsyncedItems } from "@/sync/outbox/outbox-selectors";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Text } from "@/ui/text";

import { QueueRow } from "./queue-row";
import { getReviewHref } from "./review-href";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

/** Failed changes come first, so that a long queue cannot hide one. */
export function QueueCard(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const showError = useShowError();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const failedItems = useAppSelector(selectFailedItems);
  const unsyncedItems = useAppSelector(selectUnsyncedItems);
  const items = [...failedItems, ...unsyncedItems.filter((item) => !isFailedItem(item))];
  const retryableIds = failedItems
    .filter((item) => getReviewHref(item) === null)
    .map(({ id }) => id);

  return (
    <Card>
      <QueueSummary itemCount={items.length} />
      {items.slice(0, rowCount).map((item) => (
        <QueueRow key={item.id} item={item} />
      ))}
      {items.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label={t("profile.showMore", { remainingCount: items.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
      {retryableIds.length > 1 && (
        <Button
          variant="text"
          size="small"
          label={t("profile.retryAll")}
          onPress={() => void outbox.retryItems(retryableIds).catch(showError)}
        />
      )}
    </Card>
  );
}

function QueueSummary({ itemCount }: { itemCount: number }): ReactElement {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText();
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <View style={styles.summary}>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text weight="medium">
          {itemCount === 0 ? t("profile.allSynced") : t("profile.waiting", { count: itemCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {lastSyncText}
        </Text>
      </View>
      <Button
        size="small"
        label={t("profile.syncNow")}
        isLoading={refreshing}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
