import { and, eq, type SQL, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { signatures } from "../signatures/signatures.tables.js";
import { isReadOnly } from "./access/edit-access.js";
import { isReadableBy, isRetainedFor } from "./access/read-access.js";
import { groupByDocumentId, mapSignatureRow, mapVersionRow } from "./document-mapping.js";
import type { Document } from "./documents.schemas.js";
import {
  documents,
  documentSubscriptions,
  type DocumentVersionRow,
  documentVersions,
} from "./documents.tables.js";

const SENT_COLUMNS = {
  id: documents.id,
  typeId: documents.typeId,
  name: documents.name,
  regNumber: documents.regNumber,
  authorId: documents.authorId,
  isFormalized: documents.isFormalized,
  fields: documents.fields,
  status: documents.status,
  deleted: documents.deleted,
  createdAt: documents.createdAt,
  updatedAt: documents.updatedAt,
};

/** Returns each document's versions in ascending order. */
export async function loadVersionsByDocumentId(
  executor: Executor,
  documentIds: string[],
): Promise<Map<string, DocumentVersionRow[]>> {
  const versions = await executor
    .select()
    .from(documentVersions)
    .where(isAnyOf(documentVersions.documentId, documentIds))
    .orderBy(documentVersions.number);
  return groupByDocumentId(versions);
}

/** Loads documents with the per-reader values of `readerId`, and checks no access. */
export async function loadDocumentsWhere(
  executor: Executor,
  readerId: string | null,
  condition: SQL | undefined,
): Promise<Document[]> {
  const { documentId, employeeId, favourite, lastOpenedAt, isEditor } = documentSubscriptions;
  const rows = await executor
    .select({ ...SENT_COLUMNS, favourite, lastOpenedAt, isEditor })
    .from(documents)
    .leftJoin(
      documentSubscriptions,
      and(eq(documentId, documents.id), sql`${employeeId} = ${readerId}`),
    )
    .where(condition);
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const versionsByDocumentId = await loadVersionsByDocumentId(executor, ids);
  const signaturesByDocumentId = groupByDocumentId(
    await executor
      .select()
      .from(signatures)
      .where(isAnyOf(signatures.documentId, ids))
      .orderBy(signatures.receivedAt, signatures.id),
  );
  return rows.map(({ isEditor: hasEditRight, ...row }) => ({
    ...row,
    serverId: row.id,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    favourite: row.favourite ?? false,
    lastOpenedAt: row.lastOpenedAt?.toISOString() ?? null,
    canEdit: !isReadOnly(row) && (row.authorId === readerId || hasEditRight === true),
    versions: (versionsByDocumentId.get(row.id) ?? []).map(mapVersionRow),
    signatures: (signaturesByDocumentId.get(row.id) ?? []).map(mapSignatureRow),
  }));
}

export function loadReadableDocuments(
  executor: Executor,
  employeeId: string,
  ids: string[],
  retentionStart: Date | null = null,
): Promise<Document[]> {
  const condition = and(
    isAnyOf(documents.id, ids),
    isReadableBy(employeeId),
    retentionStart ? isRetainedFor(employeeId, retentionStart) : undefined,
  );
  return loadDocumentsWhere(executor, employeeId, condition);
}
