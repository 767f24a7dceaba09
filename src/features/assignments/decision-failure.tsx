import type { ReactElement } from "react";

import { FailureCard } from "@/features/sync-status/failure-card";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectRowItems } from "@/sync/outbox/outbox-selectors";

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
  const showError = useShowError();

  async function reviewDocument(): Promise<void> {
    const items = selectRowItems(client.store.getState(), "assignment", assignmentId);
    await client.outbox.undoItems(items.map(({ id }) => id));
    if (errorDetails.documentId !== undefined) onReviewDocument(errorDetails.documentId);
  }

  const reviewAction = {
    label: t("assignments.actions.review"),
    onPress: () => void reviewDocument().catch(showError),
  };
  return (
    <FailureCard
      entity="assignment"
      rowId={assignmentId}
      action={lastError === "document_changed" ? reviewAction : undefined}
    />
  );
}
