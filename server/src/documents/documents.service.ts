import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { defineSqlStatement, defineStatement } from "../database/prepared-statements.js";
import { documentTypes } from "../document-types/document-types.tables.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { isReadableBy } from "./access/read-access.js";
import { type DocumentRow, documents, documentSubscriptions } from "./documents.tables.js";
import { assignRegistrationNumbers } from "./registration-numbers.js";

export type DocumentReader = { documentId: string; employeeId: string };

const lockDocumentRows = defineStatement((executor) =>
  executor
    .select()
    .from(documents)
    .where(isAnyOf(documents.id, sql.placeholder("documentIds")))
    .orderBy(documents.id)
    .for("no key update")
    .prepare("lock_documents"),
);

const insertSubscriptions = defineSqlStatement(
  "insert_subscriptions",
  sql`
    insert into ${documentSubscriptions} (document_id, employee_id)
    select * from unnest(${sql.placeholder("documentIds")}::text[], ${sql.placeholder("employeeIds")}::text[])
    on conflict do nothing`,
);

/**
 * Steps that every write to a document shares. A writer locks the document's row first, which
 * also guards its versions, signatures and subscriptions.
 */
@Injectable()
export class DocumentsService {
  /** Locks in id order, so that two writers cannot deadlock on the same documents. */
  lockDocuments(context: WriteContext, documentIds: string[]): Promise<DocumentRow[]> {
    return lockDocumentRows(context.transaction, { documentIds });
  }

  async lockReadableDocument(
    context: WriteContext,
    employeeId: string,
    documentId: string,
  ): Promise<DocumentRow> {
    const [document] = await context.transaction
      .select()
      .from(documents)
      .where(and(eq(documents.id, documentId), isReadableBy(employeeId)))
      .for("no key update");
    if (document) return document;
    throw new ProblemError("not_found", `Document ${documentId} was not found`, { documentId });
  }

  /** Makes the drafts among the locked documents active, and numbers those that have no number. */
  async activateDocuments(context: WriteContext, documentIds: string[]): Promise<void> {
    const { transaction } = context;
    const drafts = await transaction
      .update(documents)
      .set({ status: "active", updatedAt: new Date() })
      .from(documentTypes)
      .where(
        and(
          isAnyOf(documents.id, documentIds),
          eq(documents.status, "draft"),
          eq(documentTypes.id, documents.typeId),
        ),
      )
      .returning({
        id: documents.id,
        regNumber: documents.regNumber,
        numberPrefix: documentTypes.numberPrefix,
      });
    if (drafts.length === 0) return;

    await assignRegistrationNumbers(transaction, drafts);
    await this.publishDocuments(
      context,
      drafts.map(({ id }) => id),
    );
  }

  /** Subscribes each reader if necessary, and sends the locked document to their feed. */
  async subscribeEmployees(context: WriteContext, readers: DocumentReader[]): Promise<void> {
    await insertSubscriptions(context.transaction, {
      documentIds: readers.map(({ documentId }) => documentId),
      employeeIds: readers.map(({ employeeId }) => employeeId),
    });
    recordReaderChanges(context, readers);
  }

  /** Sends the locked documents to all subscribers; one who may not read them gets a deletion. */
  async publishDocuments(context: WriteContext, documentIds: string[]): Promise<void> {
    const { documentId, employeeId } = documentSubscriptions;
    const readers = await context.transaction
      .select({ documentId, employeeId })
      .from(documentSubscriptions)
      .where(isAnyOf(documentId, documentIds));
    recordReaderChanges(context, readers);
  }
}

function recordReaderChanges(context: WriteContext, readers: DocumentReader[]): void {
  for (const { documentId, employeeId } of readers) {
    context.recordChange({ entity: "documents", id: documentId, employeeIds: [employeeId] });
  }
}
