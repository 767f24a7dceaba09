import { and, eq } from "drizzle-orm";

import type { Executor } from "../../database/database.js";
import { ProblemError } from "../../problems/problem-error.js";
import { isReadOnly } from "../access/edit-access.js";
import { type DocumentRow, documentSubscriptions } from "../documents.tables.js";

export async function assertEditable(
  executor: Executor,
  employeeId: string,
  document: DocumentRow,
): Promise<void> {
  const documentId = document.id;
  if (isReadOnly(document)) {
    const reason = document.isFormalized ? "formalised" : "obsolete";
    throw new ProblemError("document_read_only", `Document ${documentId} is ${reason}`, {
      documentId,
    });
  }
  if (document.authorId === employeeId) return;
  const editorCount = await executor.$count(
    documentSubscriptions,
    and(
      eq(documentSubscriptions.documentId, documentId),
      eq(documentSubscriptions.employeeId, employeeId),
      eq(documentSubscriptions.isEditor, true),
    ),
  );
  if (editorCount > 0) return;
  const detail = `Employee ${employeeId} may not edit document ${documentId}`;
  throw new ProblemError("no_rights", detail, { documentId });
}
