import type { SyncChanges } from "@/api/generated";

import type { FakeStore } from "./fake-store";
import {
  buildAssignment,
  buildCertificate,
  buildDocument,
  buildNotification,
  buildRecord,
  buildTask,
  buildVersion,
} from "./row-builders";

const HOUR_MS = 60 * 60 * 1000;

function getDeadline(hoursFromNow: number): string {
  return new Date(Date.now() + hoursFromNow * HOUR_MS).toISOString();
}

/** A few rows of each entity for `npm run dev:fake`. Saves the document's file in `store`. */
export function buildSampleRows(store: FakeStore): Partial<SyncChanges> {
  const documentId = "travel-memo";
  const file = store.saveFile(
    "travel-memo-1",
    Buffer.from("Two nights in Leeds for the supplier audit. Budget: £640.\n"),
  );
  const versions = [buildVersion({ id: file.storageKey, documentId, ...file })];
  return {
    records: [buildRecord({ fields: { City: "Leeds" } })],
    documents: [buildDocument({ id: documentId, regNumber: "M-104", versions })],
    tasks: [buildTask({ deadline: getDeadline(96) })],
    assignments: [
      buildAssignment({ deadline: getDeadline(-20) }),
      buildAssignment({
        kind: "approval",
        subject: "Approve the trip to Leeds",
        instruction: "The hotel holds the rooms until this evening.",
        deadline: getDeadline(2),
        attachmentRefs: [{ kind: "document", refId: documentId }],
      }),
      buildAssignment({ kind: "review", subject: "Read the new travel policy" }),
    ],
    certificates: [buildCertificate()],
    notifications: [buildNotification()],
  };
}
