import { useState } from "react";

import { useAppSelector } from "@/state/app-state-provider";
import { selectOutboxItems } from "@/sync/outbox/outbox-slice";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments } from "@/sync/views/row-selectors";

import { matchesDocument, type Snapshots, updateSnapshots } from "./shown-documents";

export type ShownDocuments = {
  snapshots: Snapshots;
  /** Documents that someone else has changed since they were captured. */
  changedDocuments: LocalDocument[];
  isWaitingForDocuments: boolean;
  /** True when an approval would apply to exactly what the user was shown. */
  isReady: boolean;
  /** Captures the document again, when the user goes to look at it. */
  acceptChange: (documentId: string) => void;
};

/** Each document is captured when its id is first passed and its row has arrived. */
export function useShownDocuments(documentIds: readonly string[]): ShownDocuments {
  const documents = useAppSelector(selectDocuments);
  const outboxItems = useAppSelector(selectOutboxItems);
  const [storedSnapshots, setSnapshots] = useState<Snapshots>(new Map());
  const snapshots = updateSnapshots(storedSnapshots, { documentIds, documents, outboxItems });
  if (snapshots !== storedSnapshots) setSnapshots(snapshots);

  const changedDocuments = [...snapshots].flatMap(([id, snapshot]) => {
    const document = documents.get(id);
    return document && !matchesDocument(snapshot, document) ? [document] : [];
  });
  const isWaitingForDocuments = documentIds.some((id) => !documents.has(id));
  return {
    snapshots,
    changedDocuments,
    isWaitingForDocuments,
    isReady: !isWaitingForDocuments && changedDocuments.length === 0,
    acceptChange: (documentId) =>
      setSnapshots((current) => new Map([...current].filter(([id]) => id !== documentId))),
  };
}
