import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { signatures } from "../signatures/signatures.tables.js";
import { refreshEditors } from "./access/edit-access.js";
import { isReadableBy } from "./access/read-access.js";
import { loadVersionsByDocumentId } from "./document-loader.js";
import type { ReviewedDocument } from "./document-requests.schemas.js";
import { matchesReview } from "./document-review.js";
import { type DocumentReader, DocumentsService } from "./documents.service.js";
import { documents } from "./documents.tables.js";
import { selectTaskDocumentReaders } from "./task-document-readers.js";

/**
 * What tasks need from documents. Each method locks the documents until the transaction ends, so
 * no edit can commit between a check and the decision that relies on it.
 */
@Injectable()
export class DocumentAttachmentService {
  constructor(private readonly documentsService: DocumentsService) {}

  /** Call before inserting the attachments, which would themselves grant read access. */
  async assertAttachable(context: WriteContext, readers: DocumentReader[]): Promise<void> {
    if (readers.length === 0) return;
    const documentIds = readers.map(({ documentId }) => documentId);
    await this.documentsService.lockDocuments(context, documentIds);
    const { rows } = await context.transaction.execute<DocumentReader>(sql`
      select input.document_id as "documentId", input.employee_id as "employeeId"
      from unnest(
        ${sql.param(documentIds)}::text[],
        ${sql.param(readers.map(({ employeeId }) => employeeId))}::text[]
      ) as input (document_id, employee_id)
      where not exists (
        select from ${documents}
        where ${documents.id} = input.document_id and ${isReadableBy(sql`input.employee_id`)}
      )
      limit 1`);
    if (rows.length === 0) return;
    const [{ documentId, employeeId }] = rows;
    const detail = `Document ${documentId} does not exist or is not readable by ${employeeId}`;
    throw new ProblemError("attachment_unavailable", detail, { documentId });
  }

  /** Call after any write to these tasks, their participants or their assignments. */
  async syncTaskDocuments(context: WriteContext, taskIds: string[]): Promise<void> {
    const readers = await selectTaskDocumentReaders(context.transaction, { taskIds });
    if (readers.length === 0) return;
    const documentIds = [...new Set(readers.map(({ documentId }) => documentId))];
    const rows = await this.documentsService.lockDocuments(context, documentIds);
    if (rows.some(({ status }) => status === "draft")) {
      await this.documentsService.activateDocuments(context, documentIds);
    }
    // Existing subscribers are sent the documents again, because a device may have pruned them.
    await this.documentsService.subscribeEmployees(context, readers);
    await refreshEditors(context, documentIds);
  }

  async assertUnchanged(
    context: WriteContext,
    documentIds: string[],
    reviews: ReviewedDocument[],
  ): Promise<void> {
    if (documentIds.length === 0) return;
    const rows = await this.documentsService.lockDocuments(context, documentIds);
    const versions = await loadVersionsByDocumentId(context.transaction, documentIds);
    for (const document of rows) {
      const versionIds = (versions.get(document.id) ?? []).map(({ id }) => id);
      const review = reviews.find(({ documentId }) => documentId === document.id);
      if (matchesReview(document, versionIds, review)) continue;
      const detail = `Document ${document.id} differs from its entry in reviewedDocuments`;
      throw new ProblemError("document_changed", detail, { documentId: document.id });
    }
  }

  /** Requires a valid signature of `signerId` on the latest version of every document. */
  async assertSignedBy(
    context: WriteContext,
    documentIds: string[],
    signerId: string,
  ): Promise<void> {
    await this.documentsService.lockDocuments(context, documentIds);
    const versions = await loadVersionsByDocumentId(context.transaction, documentIds);
    const signedVersions = await context.transaction
      .select({ id: signatures.versionId })
      .from(signatures)
      .where(
        and(
          isAnyOf(signatures.documentId, documentIds),
          eq(signatures.signerId, signerId),
          eq(signatures.valid, true),
        ),
      );
    for (const documentId of documentIds) {
      const latestVersion = versions.get(documentId)?.at(-1);
      if (signedVersions.some(({ id }) => id === latestVersion?.id)) continue;
      const detail = `The latest version of document ${documentId} has no valid signature of ${signerId}`;
      throw new ProblemError("signature_required", detail, { documentId });
    }
  }
}
