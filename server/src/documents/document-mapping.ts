import { createStoredFile } from "../files/file-writing.js";
import type { Signature } from "../signatures/signatures.schemas.js";
import type { signatures } from "../signatures/signatures.tables.js";
import type { DocumentVersion } from "./documents.schemas.js";
import type { DocumentVersionRow } from "./documents.tables.js";

export function mapVersionRow(row: DocumentVersionRow): DocumentVersion {
  const { viewHashSha256, viewSizeBytes } = row;
  return {
    id: row.id,
    documentId: row.documentId,
    number: row.number,
    fileName: row.fileName,
    mime: row.mime,
    sizeBytes: row.sizeBytes,
    hashSha256: row.hashSha256,
    authorId: row.authorId,
    storageKey: row.hashSha256,
    createdAt: row.createdAt.toISOString(),
    formalizedView:
      viewHashSha256 === null || viewSizeBytes === null
        ? null
        : createStoredFile(viewHashSha256, viewSizeBytes),
  };
}

export function mapSignatureRow(row: typeof signatures.$inferSelect): Signature {
  return {
    id: row.id,
    versionId: row.versionId,
    signerId: row.signerId,
    kind: row.kind,
    certThumbprint: row.certThumbprint,
    certOwner: row.certOwner,
    certIssuer: row.certIssuer,
    certValidTo: row.certValidTo.toISOString(),
    signedAt: row.signedAt.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    valid: row.valid,
    file: createStoredFile(row.fileHashSha256, row.fileSizeBytes),
  };
}

export function groupByDocumentId<Row extends { documentId: string }>(
  rows: Row[],
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.documentId);
    if (group) group.push(row);
    else groups.set(row.documentId, [row]);
  }
  return groups;
}
