import { and, eq, sql } from "drizzle-orm";

import type { Caller } from "../../auth/caller.js";
import type { WriteContext } from "../../feed/write-context.js";
import { isReadableBy } from "../access/read-access.js";
import type { MarkDocumentRequest } from "../document-requests.schemas.js";
import { documents, documentSubscriptions } from "../documents.tables.js";

/** A mark on a document that is gone or unreadable has no effect: there is nothing to recover. */
export async function markDocument(
  context: WriteContext,
  { employeeId }: Caller,
  { entityId: documentId, payload }: MarkDocumentRequest,
): Promise<void> {
  // A writer that is publishing the document must either see this subscription or commit first.
  const [document] = await context.transaction
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.id, documentId), isReadableBy(employeeId)))
    .for("share");
  if (!document) return;
  // A device clock that runs ahead must not pin the document to the top of Recent.
  const lastOpenedAt =
    payload.openedAt === null ? null : new Date(Math.min(Date.parse(payload.openedAt), Date.now()));
  const favourite = payload.favourite ?? undefined;
  await context.transaction
    .insert(documentSubscriptions)
    .values({ documentId, employeeId, favourite, lastOpenedAt })
    .onConflictDoUpdate({
      target: [documentSubscriptions.documentId, documentSubscriptions.employeeId],
      set: {
        favourite,
        lastOpenedAt: sql`greatest(${documentSubscriptions.lastOpenedAt}, excluded.last_opened_at)`,
      },
    });
  context.recordChange({ entity: "documents", id: documentId, employeeIds: [employeeId] });
}
