import { useState } from "react";
import type { ReactNode } from "react";

import { useOfferUndo } from "@/features/sync-status/use-offer-undo";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments } from "@/sync/views/row-selectors";
import { useShowSnackbar } from "@/ui/snackbar";

import { SignSheet } from "./sign-sheet";
import { createAssignmentJob, createDocumentJob } from "./signing-job";
import type { AssignmentToSign, SigningJob } from "./signing-job";

type SignSheetControls = {
  /** Opens the sheet for one version, by default the latest. */
  signDocument: (document: LocalDocument, versionId?: string) => void;
  /** Opens the sheet to sign the documents of every assignment and complete them, with one PIN. */
  signAssignments: (assignments: readonly AssignmentToSign[]) => void;
  /** The caller renders this once. */
  signSheet: ReactNode;
};

/** `onSigned` runs once the signatures are stored in the outbox. */
export function useSignSheet({ onSigned }: { onSigned?: () => void } = {}): SignSheetControls {
  const { t } = useTranslation();
  const client = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const offerUndo = useOfferUndo();
  const [request, setRequest] = useState<{ key: number; jobs: SigningJob[] } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(jobs: (SigningJob | null)[]): void {
    if (!jobs.every((job) => job !== null))
      return showSnackbar({ message: t("signing.errors.documentMissing") });
    // A new key discards the previous PIN and error.
    setRequest({ key: (request?.key ?? 0) + 1, jobs });
    setIsOpen(true);
  }

  function reportSigned(items: OutboxItem[]): void {
    setIsOpen(false);
    offerUndo(t("signing.signed"), items);
    onSigned?.();
  }

  return {
    signDocument: (document, versionId) => openSheet([createDocumentJob(document, versionId)]),
    signAssignments(assignments) {
      const documents = selectDocuments(client.store.getState());
      openSheet(assignments.map((assignment) => createAssignmentJob(assignment, documents)));
    },
    signSheet: request && (
      <SignSheet
        key={request.key}
        jobs={request.jobs}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSigned={reportSigned}
      />
    ),
  };
}
