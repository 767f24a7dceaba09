import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { defineStatement } from "../database/prepared-statements.js";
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

const {
  searchText: _searchText,
  searchNumber: _searchNumber,
  ...CARD_COLUMNS
} = getTableColumns(documents);

const selectVersions = defineStatement((executor) =>
  executor
    .select()
    .from(documentVersions)
    .where(isAnyOf(documentVersions.documentId, sql.placeholder("documentIds")))
    .orderBy(documentVersions.number)
    .prepare("select_versions"),
);

/** Returns each document's versions in ascending order. */
export async function loadVersionsByDocumentId(
  executor: Executor,
  documentIds: string[],
): Promise<Map<string, DocumentVersionRow[]>> {
  return groupByDocumentId(await selectVersions(executor, { documentIds }));
}

/** Loads documents with the per-reader values of `readerId`, and checks no access. */
export async function loadDocuments(
  executor: Executor,
  readerId: string | null,
  requestedIds: string[],
  condition: SQL | undefined,
): Promise<Document[]> {
  const { documentId, employeeId, favourite, lastOpenedAt, isEditor } = documentSubscriptions;
  const rows = await executor
    .select({ ...CARD_COLUMNS, favourite, lastOpenedAt, isEditor })
    .from(documents)
    .leftJoin(
      documentSubscriptions,
      // Without the ids here, the planner reads all of the reader's subscriptions.
      and(
        eq(documentId, documents.id),
        isAnyOf(documentId, requestedIds),
        sql`${employeeId} = ${readerId}`,
      ),
    )
    .where(and(isAnyOf(documents.id, requestedIds), condition));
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
  return rows.map((row) => ({
    id: row.id,
    serverId: row.id,
    typeId: row.typeId,
    name: row.name,
    regNumber: row.regNumber,
    authorId: row.authorId,
    isFormalized: row.isFormalized,
    fields: row.fields,
    status: row.status,
    deleted: row.deleted,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    favourite: row.favourite ?? false,
    lastOpenedAt: row.lastOpenedAt?.toISOString() ?? null,
    canEdit: !isReadOnly(row) && (row.authorId === readerId || row.isEditor === true),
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
    isReadableBy(employeeId),
    retentionStart ? isRetainedFor(employeeId, retentionStart) : undefined,
  );
  return loadDocuments(executor, employeeId, ids, condition);
}
