import { useEffect, useState } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { useStoredCollection } from "@/state/use-stored-value";
import { selectOutboxItems } from "@/sync/outbox/outbox-slice";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments } from "@/sync/views/row-selectors";

import { listBoundDocumentIds } from "./decision-rules";
import { saveSnapshots, snapshotCollection } from "./saved-snapshots";
import { listChangedDocuments, type Snapshots, updateSnapshots } from "./shown-documents";

export type ShownDocuments = {
  snapshots: Snapshots;
  /** Documents that someone else has changed since they were captured. */
  changedDocuments: LocalDocument[];

  /** True when an approval would apply to exactly what the user was shown. */
  isReady: boolean;
  /** Captures the document again, when the user goes to look at it. */
  acceptChange: (documentId: string) => void;
};

/** A document without a saved snapshot is captured when its id is first passed and it has arrived. */
export function useShownDocuments(documentIds: readonly string[]): ShownDocuments {
  const documents = useAppSelector(selectDocuments);
  const outboxItems = useAppSelector(selectOutboxItems);
  const { entries: savedSnapshots, removeEntry } = useStoredCollection(snapshotCollection);
  const reportError = useReportError();
  const [previousSnapshots, setSnapshots] = useState<Snapshots>(new Map());
  const snapshots = updateSnapshots(previousSnapshots, {
    savedSnapshots,
    documentIds,
    documents,
    outboxItems,
  });
  if (snapshots !== previousSnapshots) setSnapshots(snapshots);
  const changedDocuments = listChangedDocuments(snapshots, documents);
  const isWaitingForDocuments = documentIds.some((id) => !documents.has(id));
  return {
    snapshots,
    changedDocuments,
    isReady: !isWaitingForDocuments && changedDocuments.length === 0,
    acceptChange(documentId) {
      removeEntry(documentId).catch(reportError);
      setSnapshots((current) => new Map([...current].filter(([id]) => id !== documentId)));
    },
  };
}

/** For the assignment's own screen, whose snapshots bind a later decision too. */
export function useSavedShownDocuments(assignment: Assignment): ShownDocuments {
  const client = useSyncClient();
  const { crashReporter } = useAdapters();
  const shownDocuments = useShownDocuments(
    assignment.state === "completed" ? [] : listBoundDocumentIds(assignment),
  );
  const { snapshots } = shownDocuments;
  useEffect(() => {
    saveSnapshots(client, snapshots).catch(crashReporter.reportError);
  }, [client, crashReporter, snapshots]);
  return shownDocuments;
}
