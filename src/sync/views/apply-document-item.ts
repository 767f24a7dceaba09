import type { CreateDocumentRequest, FieldChange, NewVersion } from "@/api/generated/types.gen";

import type { OutboxItem } from "../outbox/outbox-item";
import type { LayeredMap } from "../replica/layered-map";
import { type LocalDocument, type LocalVersion, updateRow } from "./local-rows";

type VersionOrigin = Pick<LocalVersion, "id" | "authorId" | "createdAt">;

export function applyDocumentItem(
  documents: LayeredMap<LocalDocument>,
  item: OutboxItem,
  userId: string,
): void {
  const { entityId, createdAt } = item;
  if (item.entity === "documentVersion") {
    updateRow(documents, item.payload.documentId, (document) =>
      addVersion(document, item.payload.version, { id: entityId, authorId: userId, createdAt }),
    );
  } else if (item.entity === "signature") {
    const { documentId, versionId, kind, certThumbprint, signedAt } = item.payload;
    const signature = {
      id: entityId,
      versionId,
      signerId: userId,
      kind,
      certThumbprint,
      signedAt,
      valid: null,
      file: null,
    };
    updateRow(documents, documentId, (document) =>
      document.signatures.some(({ id }) => id === entityId)
        ? document
        : { ...document, signatures: [...document.signatures, signature] },
    );
  } else if (item.entity === "documentMark") {
    const { favourite, openedAt } = item.payload;
    updateRow(documents, entityId, (document) => ({
      ...document,
      favourite: favourite ?? document.favourite,
      lastOpenedAt: openedAt ?? document.lastOpenedAt,
    }));
  } else if (item.entity === "document" && item.op === "create") {
    if (!documents.has(entityId)) documents.set(entityId, buildDocument(item, userId));
  } else if (item.entity === "document" && item.op === "update") {
    updateRow(documents, entityId, (document) => {
      // Once the edit is confirmed, a value other than its base is the edit itself or a newer one.
      const changes = item.payload.changes.filter(
        ({ key, baseValue }) =>
          item.status !== "confirmed" || getFieldValue(document, key) === baseValue,
      );
      return applyFieldChanges(document, changes);
    });
  } else if (item.entity === "document") {
    updateRow(documents, entityId, (document) => ({ ...document, deleted: true }));
  }
}

type DocumentCard = Pick<LocalDocument, "name" | "fields">;

export function applyFieldChanges<Card extends DocumentCard>(
  card: Card,
  changes: readonly FieldChange[],
): Card {
  const changed = { ...card, fields: { ...card.fields } };
  for (const { key, value } of changes) {
    if (key === null) changed.name = value;
    else if (value === "") delete changed.fields[key];
    else changed.fields[key] = value;
  }
  return changed;
}

function getFieldValue({ name, fields }: DocumentCard, key: FieldChange["key"]): string {
  return key === null ? name : (fields[key] ?? "");
}

function buildDocument(
  { entityId, payload, serverId, createdAt }: OutboxItem & CreateDocumentRequest,
  authorId: string,
): LocalDocument {
  const { typeId, name, fields, versionId, version } = payload;
  const document: LocalDocument = {
    id: entityId,
    serverId,
    typeId,
    name,
    fields,
    authorId,
    regNumber: null,
    isFormalized: false,
    status: "draft",
    deleted: false,
    favourite: false,
    canEdit: true,
    lastOpenedAt: null,
    createdAt,
    updatedAt: createdAt,
    versions: [],
    signatures: [],
  };
  return addVersion(document, version, { id: versionId, authorId, createdAt });
}

function addVersion(
  document: LocalDocument,
  file: NewVersion,
  origin: VersionOrigin,
): LocalDocument {
  if (document.versions.some(({ id }) => id === origin.id)) return document;
  const number = (document.versions.at(-1)?.number ?? 0) + 1;
  const version = {
    ...file,
    ...origin,
    documentId: document.id,
    number,
    storageKey: null,
    formalizedView: null,
  };
  return { ...document, updatedAt: origin.createdAt, versions: [...document.versions, version] };
}
