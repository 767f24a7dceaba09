import type { ReactElement } from "react";

import { FailureCard } from "@/features/sync-status/failure-card";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectRowItems } from "@/sync/outbox/outbox-selectors";
import { useShowSnackbar } from "@/ui/snackbar";

type DecisionFailureProps = {
  assignmentId: string;
  failedItem: OutboxItem;
  onReviewDocument: (documentId: string) => void;
};

/** An approval of a changed document is never sent again: the user looks, then decides anew. */
export function DecisionFailure({
  assignmentId,
  failedItem: { lastError, errorDetails },
  onReviewDocument,
}: DecisionFailureProps): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const showSnackbar = useShowSnackbar();

  async function reviewDocument(): Promise<void> {
    const items = selectRowItems(client.store.getState(), "assignment", assignmentId);
    try {
      await client.outbox.undoItems(items.map(({ id }) => id));
    } catch {
      showSnackbar({ message: t("common.saveFailed") });
      return;
    }
    if (errorDetails.documentId !== undefined) onReviewDocument(errorDetails.documentId);
  }

  const reviewAction = { label: t("assignments.actions.review"), onPress: reviewDocument };
  return (
    <FailureCard
      entity="assignment"
      rowId={assignmentId}
      action={lastError === "document_changed" ? reviewAction : undefined}
    />
  );
}
