import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SignaturePendingBadge } from "@/features/signing/signature-pending-badge";
import { SyncMark } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectRowItems, selectSyncState } from "@/sync/outbox/outbox-selectors";
import type { LocalDocument } from "@/sync/views/local-rows";
import { spacing } from "@/theme/tokens";
import { Badge } from "@/ui/badge";
import { InlineGroup } from "@/ui/inline-group";
import { Text } from "@/ui/text";

const STATUS_TONES = { draft: "neutral", active: "success", obsolete: "neutral" } as const;

export function CardHeading({ document }: { document: LocalDocument }): ReactElement {
  const { t } = useTranslation();
  const { id, status, name } = document;
  const syncState = useAppSelector((state) => selectSyncState(state, "document", id));
  const hasOnlySignatureItems = useAppSelector((state) =>
    selectRowItems(state, "document", id).every(({ entity }) => entity === "signature"),
  );
  return (
    <View style={styles.heading}>
      <InlineGroup>
        <Badge label={t(`documents.statuses.${status}`)} tone={STATUS_TONES[status]} />
        {(syncState === "failed" || !hasOnlySignatureItems) && <SyncMark syncState={syncState} />}
        <SignaturePendingBadge document={document} />
      </InlineGroup>
      <Text role="heading" variant="title" selectable>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
