import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MissingRow } from "@/features/sync-status/missing-row";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { spacing } from "@/theme/tokens";

import { UnsentComment } from "./unsent-comment";

export function MissingAssignment({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  return (
    <>
      {isLoaded && <UnsentComment assignmentId={id} style={styles.comment} />}
      <MissingRow
        notSynced={{
          title: t("assignments.missing.notSynced"),
          message: t("assignments.missing.notSyncedHint"),
        }}
        notFound={{
          title: t("assignments.missing.notFound"),
          message: t("assignments.missing.notFoundHint"),
          action: {
            label: t("assignments.missing.openInbox"),
            onPress: () => router.dismissTo("/"),
          },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ comment: { marginHorizontal: spacing.lg } });
