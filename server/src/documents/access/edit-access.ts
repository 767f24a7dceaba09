import { and, eq, ne, sql } from "drizzle-orm";

import { assignments } from "../../assignments/assignments.tables.js";
import { isAnyOf } from "../../database/array-parameters.js";
import { defineSqlStatement } from "../../database/prepared-statements.js";
import type { WriteContext } from "../../feed/write-context.js";
import { taskAttachments, tasks } from "../../tasks/tasks.tables.js";
import { type DocumentRow, documents, documentSubscriptions } from "../documents.tables.js";

export function isReadOnly(document: Pick<DocumentRow, "isFormalized" | "status">): boolean {
  return document.isFormalized || document.status === "obsolete";
}

const IS_EDITOR = sql`(${documentSubscriptions.documentId}, ${documentSubscriptions.employeeId})
  in (select document_id, employee_id from editors where is_delegated)`;

/** `documentIds` is repeated in the recursion, or the planner would read every attachment. */
const toggleEditors = defineSqlStatement<{ id: string; employeeId: string }>(
  "toggle_editors",
  sql`
    with recursive editors (document_id, employee_id, is_delegated) as (
      select ${documents.id}, ${documents.authorId}, false from ${documents}
      where ${isAnyOf(documents.id, sql.placeholder("documentIds"))}
      union
      select editors.document_id, ${assignments.performerId}, true from editors
      join ${taskAttachments} on ${taskAttachments.refId} = editors.document_id
      join ${tasks} on ${tasks.id} = ${taskAttachments.taskId}
      join ${assignments} on ${assignments.taskId} = ${tasks.id}
      where ${tasks.authorId} = editors.employee_id
        and ${isAnyOf(taskAttachments.refId, sql.placeholder("documentIds"))}
        and ${and(eq(taskAttachments.kind, "document"), ne(assignments.state, "completed"))}
    )
    update ${documentSubscriptions} set is_editor = not is_editor
    where ${isAnyOf(documentSubscriptions.documentId, sql.placeholder("documentIds"))} and is_editor <> (${IS_EDITOR})
    returning document_id as id, employee_id as "employeeId"`,
);

/**
 * Recomputes who may edit the locked documents, and tells those whose right changed. The right
 * passes from the author along open assignments, so it ends for everyone below a closed one.
 */
export async function refreshEditors(context: WriteContext, documentIds: string[]): Promise<void> {
  const { rows } = await toggleEditors(context.transaction, { documentIds });
  for (const { id, employeeId } of rows) {
    context.recordChange({ entity: "documents", id, employeeIds: [employeeId] });
  }
}
