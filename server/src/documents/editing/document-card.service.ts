import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import { AuditService } from "../../audit/audit.service.js";
import type { Caller } from "../../auth/caller.js";
import { validateFieldWrites } from "../../document-types/field-validation.js";
import type { WriteContext } from "../../feed/write-context.js";
import { ProblemError } from "../../problems/problem-error.js";
import { createSearchText } from "../../search/search-text.js";
import { lockAuthorNames } from "../author-names.js";
import type {
  DeleteDocumentRequest,
  EditDocumentFieldsRequest,
} from "../document-requests.schemas.js";
import { DocumentsService } from "../documents.service.js";
import { documents } from "../documents.tables.js";
import { mergeFieldValues } from "../field-values.js";
import { assertEditable } from "./editable-document.js";
import { resolveFieldChanges } from "./field-changes.js";

/** The outbox items that change a document's card: field edits and deletion. */
@Injectable()
export class DocumentCardService {
  constructor(
    private readonly documentsService: DocumentsService,
    private readonly auditService: AuditService,
  ) {}

  async editFields(
    context: WriteContext,
    { employeeId }: Caller,
    { entityId: documentId, payload }: EditDocumentFieldsRequest,
  ): Promise<void> {
    const { transaction } = context;
    const document = await this.documentsService.lockReadableDocument(
      context,
      employeeId,
      documentId,
    );
    await assertEditable(transaction, employeeId, document);
    const edit = resolveFieldChanges(document, payload.changes);
    if (!edit) return;
    const { typeId, authorId } = document;
    const { name, values } = edit;
    await validateFieldWrites(transaction, [{ documentId, typeId, values, isComplete: false }]);
    const getAuthorName = await lockAuthorNames(transaction, [authorId]);
    await transaction
      .update(documents)
      .set({
        name,
        fields: mergeFieldValues(document.fields, values),
        searchText: createSearchText(name, getAuthorName(authorId)),
        updatedAt: new Date(),
      })
      .where(eq(documents.id, documentId));
    await this.documentsService.publishDocuments(context, [documentId]);
  }

  async deleteDocument(
    context: WriteContext,
    { employeeId }: Caller,
    { entityId: documentId }: DeleteDocumentRequest,
  ): Promise<void> {
    const [row] = await this.documentsService.lockDocuments(context, [documentId]);
    // The author's other device has already deleted it.
    if (row?.deleted && row.authorId === employeeId) return;
    const document = await this.documentsService.lockReadableDocument(
      context,
      employeeId,
      documentId,
    );
    if (document.authorId !== employeeId || document.status !== "draft") {
      const detail = `Document ${documentId} is not a draft of employee ${employeeId}`;
      throw new ProblemError("no_rights", detail, { documentId });
    }
    await context.transaction
      .update(documents)
      .set({ deleted: true, updatedAt: new Date() })
      .where(eq(documents.id, documentId));
    await this.documentsService.publishDocuments(context, [documentId]);
    await this.auditService.recordEvent(context.transaction, {
      actorType: "employee",
      actorId: employeeId,
      action: "document.delete",
      targetType: "document",
      targetId: documentId,
    });
  }
}
