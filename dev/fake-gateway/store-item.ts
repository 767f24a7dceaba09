import type { Document, OutboxRequest, SignRequest, SyncChanges } from "@/api/generated";

import type { FakeStore } from "./fake-store";
import { buildDocument, buildTask, buildVersion, FAKE_USER } from "./row-builders";

type Item = OutboxRequest | SignRequest;

/** Copies an item's payload into the rows that it names, without checking any rule. */
export function storeItem(store: FakeStore, item: Item): void {
  store.receivedItems.push(item);
  if (item.entity === "document" && item.op === "delete")
    store.deleteRow("documents", item.entityId);
  else store.upsertRows(getChangedRows(store, item));
}

function updateRow<Row extends { id: string }>(
  rows: Row[],
  id: string,
  getChanges: (row: Row) => Partial<NoInfer<Row>>,
): Row[] {
  return rows.filter((row) => row.id === id).map((row) => ({ ...row, ...getChanges(row) }));
}

function getChangedRows(store: FakeStore, item: Item): Partial<SyncChanges> {
  const { assignments, tasks, notifications, documents } = store.getRows();
  const { entityId: id, createdAt } = item;
  const updateDocument = (
    documentId: string,
    getChanges: (row: Document) => Partial<Document>,
  ): Partial<SyncChanges> => ({ documents: updateRow(documents, documentId, getChanges) });

  switch (item.entity) {
    case "assignment":
      return {
        assignments: updateRow(assignments, id, ({ state }) => {
          if (item.op === "update")
            return { isRead: true, state: state === "new" ? "inProgress" : state };
          const { result, comment: resultComment, forwardedToId } = item.payload;
          return {
            state: "completed",
            result,
            resultComment,
            forwardedToId,
            completedAt: createdAt,
          };
        }),
      };
    case "task":
      if (item.op === "create") return { tasks: [buildTask({ id, ...item.payload })] };
      return { tasks: updateRow(tasks, id, () => item.payload) };
    case "notification":
      return { notifications: updateRow(notifications, id, () => item.payload) };
    case "document": {
      if (item.op === "delete") return {};
      if (item.op === "update") {
        return updateDocument(id, ({ name, fields }) => {
          const values = new Map<string | null, string>(Object.entries(fields));
          for (const { key, value } of item.payload.changes) values.set(key, value);
          const entries = [...values].filter(([key, value]) => key !== null && value !== "");
          return { name: values.get(null) ?? name, fields: Object.fromEntries(entries) };
        });
      }
      const { versionId, version, ...card } = item.payload;
      const versions = [buildVersion({ id: versionId, documentId: id, ...version })];
      return { documents: [buildDocument({ id, status: "draft", versions, ...card })] };
    }
    case "documentVersion": {
      const { documentId, version } = item.payload;
      return updateDocument(documentId, ({ versions }) => ({
        versions: [
          ...versions,
          buildVersion({ id, documentId, number: versions.length + 1, ...version }),
        ],
      }));
    }
    case "documentMark":
      return updateDocument(id, (row) => ({
        favourite: item.payload.favourite ?? row.favourite,
        lastOpenedAt: item.payload.openedAt ?? row.lastOpenedAt,
      }));
    case "signature": {
      const { documentId, versionId, kind, certThumbprint, signedAt } = item.payload;
      const bytes = Buffer.from(item.op === "create" ? item.payload.cmsBase64 : "", "base64");
      const signature = {
        id,
        versionId,
        kind,
        certThumbprint,
        signedAt,
        signerId: FAKE_USER.id,
        certOwner: FAKE_USER.name,
        certIssuer: "Fake organisation CA",
        certValidTo: signedAt,
        receivedAt: createdAt,
        valid: null,
        file: store.saveFile(id, bytes),
      };
      return updateDocument(documentId, (row) => ({ signatures: [...row.signatures, signature] }));
    }
  }
}
