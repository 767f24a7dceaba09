import type { ReactElement } from "react";
import { View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import {
  getPrimaryAction,
  isApprovalKind,
  listBoundDocumentIds,
} from "@/features/assignments/decision-rules";
import { DocumentNotices } from "@/features/assignments/document-notices";
import { PrimaryButton } from "@/features/assignments/primary-button";
import { useShownDocuments } from "@/features/assignments/use-shown-documents";
import { openAttachment } from "@/features/attachments/attachment-list";
import { useTranslation } from "@/i18n";
import { createThemedStyles } from "@/theme/theme";
import { spacing } from "@/theme/tokens";
import { ACTION_BAR_HEIGHT } from "@/ui/action-bar";
import { useIsSnackbarVisible, useShowSnackbar } from "@/ui/snackbar";

import { RejectButton } from "./reject-button";

const PRIMARY_ACTIONS = ["complete", "approve", "sign"] as const;

/** One button for each kind of decision in the selection. The other kinds stay selected. */
export function SelectionBar({ assignments }: { assignments: Assignment[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const isSnackbarVisible = useIsSnackbarVisible();
  const shownDocuments = useShownDocuments(assignments.flatMap(listBoundDocumentIds));
  const groups = PRIMARY_ACTIONS.map((action) => ({
    action,
    rows: assignments.filter(({ kind }) => getPrimaryAction(kind) === action),
  })).filter(({ rows }) => rows.length > 0);
  const rejectableRows = assignments.filter(({ kind }) => isApprovalKind(kind));

  return (
    <View style={[styles.bar, isSnackbarVisible && styles.aboveSnackbar]}>
      <DocumentNotices
        shownDocuments={shownDocuments}
        onOpenDocument={(refId) => openAttachment({ kind: "document", refId })}
      />
      {rejectableRows.length > 0 && <RejectButton assignments={rejectableRows} />}
      {groups.map(({ action, rows }, index) => (
        <PrimaryButton
          key={action}
          action={action}
          variant={index === groups.length - 1 ? "filled" : "tonal"}
          label={`${t(`assignments.actions.${action}`)} ${rows.length}`}
          assignments={rows}
          shownDocuments={shownDocuments}
          onSubmitted={({ error }) => {
            if (error !== null) showSnackbar({ message: error });
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  aboveSnackbar: { paddingBottom: ACTION_BAR_HEIGHT },
}));
