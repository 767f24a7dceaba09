import type { Assignment } from "@/api/generated/types.gen";
import { selectCommentDraft } from "@/features/assignments/comment-drafts";
import { buildPrimaryDecision, listBoundDocumentIds } from "@/features/assignments/decision-rules";
import { snapshotCollection } from "@/features/assignments/saved-snapshots";
import { listChangedDocuments, updateSnapshots } from "@/features/assignments/shown-documents";
import { useSubmitDecisions } from "@/features/assignments/use-submit-decisions";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { selectOutboxItems } from "@/sync/outbox/outbox-slice";
import { selectDocuments } from "@/sync/views/row-selectors";
import { useShowSnackbar } from "@/ui/snackbar";

/** Completes or approves from the list, unless a document has changed since the user saw it. */
export function useQuickDecision(): (assignment: Assignment) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useSyncClient();
  const submitDecisions = useSubmitDecisions();
  const showSnackbar = useShowSnackbar();

  return async function decideAssignment(assignment) {
    const state = store.getState();
    const documentIds = listBoundDocumentIds(assignment);
    const documents = selectDocuments(state);
    if (documentIds.some((id) => !documents.has(id))) {
      showSnackbar({ message: t("assignments.waitingForDocuments") });
      return;
    }
    const snapshots = updateSnapshots(new Map(), {
      savedSnapshots: snapshotCollection.selectEntries(state),
      documentIds,
      documents,
      outboxItems: selectOutboxItems(state),
    });
    const [changedDocument] = listChangedDocuments(snapshots, documents);
    if (changedDocument) {
      showSnackbar({ message: t("assignments.documentChanged", { name: changedDocument.name }) });
      return;
    }
    const comment = selectCommentDraft(state, assignment.id);
    const { error } = await submitDecisions([buildPrimaryDecision(assignment, comment, snapshots)]);
    if (error !== null) showSnackbar({ message: error });
  };
}
