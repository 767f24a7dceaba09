import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { documentTypes } from "../document-types/document-types.tables.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { normalizeSearchNumber } from "../search/search-text.js";
import { isReadableBy } from "./access/read-access.js";
import { type DocumentRow, documents, documentSubscriptions } from "./documents.tables.js";
import { allocateRegistrationNumbers } from "./registration-numbers.js";

export type DocumentReader = { documentId: string; employeeId: string };

/**
 * Steps that every write to a document shares. A writer locks the document's row first, which
 * also guards its versions, signatures and subscriptions.
 */
@Injectable()
export class DocumentsService {
  /** Locks in id order, so that two writers cannot deadlock on the same documents. */
  lockDocuments(context: WriteContext, documentIds: string[]): Promise<DocumentRow[]> {
    return context.transaction
      .select()
      .from(documents)
      .where(isAnyOf(documents.id, documentIds))
      .orderBy(documents.id)
      .for("no key update");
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

    const unnumbered = drafts.filter(({ regNumber }) => regNumber === null);
    for (const prefix of new Set(unnumbered.map((draft) => draft.numberPrefix).toSorted())) {
      const ids = unnumbered.filter((draft) => draft.numberPrefix === prefix).map(({ id }) => id);
      const regNumbers = await allocateRegistrationNumbers(transaction, prefix, ids.length);
      await transaction.execute(sql`
        update ${documents} set reg_number = input.reg_number, search_number = input.search_number
        from unnest(
          ${sql.param(ids)}::text[],
          ${sql.param(regNumbers)}::text[],
          ${sql.param(regNumbers.map(normalizeSearchNumber))}::text[]
        ) as input (id, reg_number, search_number)
        where ${documents.id} = input.id`);
    }
    await this.publishDocuments(
      context,
      drafts.map(({ id }) => id),
    );
  }

  /** Subscribes each reader if necessary, and sends the locked document to their feed. */
  async subscribeEmployees(context: WriteContext, readers: DocumentReader[]): Promise<void> {
    await context.transaction.execute(sql`
      insert into ${documentSubscriptions} (document_id, employee_id)
      select * from unnest(
        ${sql.param(readers.map(({ documentId }) => documentId))}::text[],
        ${sql.param(readers.map(({ employeeId }) => employeeId))}::text[]
      )
      on conflict do nothing`);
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
