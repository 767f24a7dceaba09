import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFieldDescriber } from "@/features/card-fields/use-field-describer";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { InlineGroup } from "@/ui/inline-group";
import { Text } from "@/ui/text";

import { DiscardDialog } from "./discard-dialog";
import { selectFailureReason } from "./failure-reason";
import { getItemComment } from "./item-content";
import { getItemTitle } from "./item-title";
import { useShowError } from "./use-show-error";

export type FailedItemProps = {
  item: OutboxItem;
  /** Replaces Retry, for a failure that the user has to correct. */
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** Sending such an item again would be refused again: the user has to look at what changed. */
export function needsReview({ lastError }: OutboxItem): boolean {
  return lastError === "document_changed" || lastError === "field_conflict";
}

export function FailedItem({ item, action, children }: FailedItemProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const showError = useShowError();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reason = useAppSelector((state) => selectFailureReason(state, item, t));
  const describeField = useFieldDescriber();
  const conflicts = (item.errorDetails.conflicts ?? []).map(({ key, value, serverValue }) => {
    const field = { documentId: item.entityId, key };
    const { label, text } = describeField({ ...field, value });
    const serverText = describeField({ ...field, value: serverValue }).text;
    return t("sync.conflict", { field: label, value: text, serverValue: serverText });
  });
  const title = getItemTitle(item, t);
  const comment = getItemComment(item);
  const notes = comment ? [t("sync.comment", { comment })] : conflicts;
  const retryAction = {
    label: t("common.retry"),
    onPress: () => void outbox.retryItems([item.id]).catch(showError),
  };
  const discardAction = { label: t("sync.discard"), onPress: () => setIsDiscarding(true) };
  const mainAction = action ?? (needsReview(item) ? undefined : retryAction);

  return (
    <View style={styles.row}>
      <Icon icon={AlertCircleIcon} size={20} color="danger" label={t("sync.failed")} />
      <View style={styles.content}>
        <Text variant="small">{title}</Text>
        <Text variant="caption" color="danger">
          {reason}
        </Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="textSecondary" selectable>
            {note}
          </Text>
        ))}
        {children}
        <InlineGroup style={styles.buttons}>
          {mainAction && <Button variant="tonal" size="small" {...mainAction} />}
          <Button variant="tonal" size="small" {...discardAction} />
        </InlineGroup>
      </View>
      {isDiscarding && <DiscardDialog item={item} onClose={() => setIsDiscarding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md, paddingBottom: 6 },
  content: { flex: 1, gap: 2 },
  buttons: { rowGap: 0 },
});
