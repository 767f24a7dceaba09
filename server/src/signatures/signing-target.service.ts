import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";

import { lockOpenAssignment } from "../assignments/assignment-lock.js";
import { DocumentAttachmentService } from "../documents/document-attachment.service.js";
import { DocumentsService } from "../documents/documents.service.js";
import { documentVersions } from "../documents/documents.tables.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { listDocumentIds } from "../tasks/routes/task-route.js";
import type { SignaturePayload } from "./signatures.schemas.js";

/** Decides whether an employee may sign a version, and locks the rows that the decision rests on. */
@Injectable()
export class SigningTargetService {
  constructor(
    private readonly documentsService: DocumentsService,
    private readonly attachmentService: DocumentAttachmentService,
  ) {}

  async lockTarget(
    context: WriteContext,
    employeeId: string,
    payload: SignaturePayload,
  ): Promise<void> {
    const { assignmentId, documentId, versionId, hashSha256 } = payload;
    if (assignmentId !== null)
      await this.lockAssignment(context, employeeId, assignmentId, payload);

    const document = await this.documentsService.lockReadableDocument(
      context,
      employeeId,
      documentId,
    );
    if (document.status === "obsolete") {
      throw new ProblemError("document_read_only", `Document ${documentId} is obsolete`, {
        documentId,
      });
    }
    const [version] = await context.transaction
      .select({ hashSha256: documentVersions.hashSha256 })
      .from(documentVersions)
      .where(and(eq(documentVersions.id, versionId), eq(documentVersions.documentId, documentId)));
    if (!version)
      throw new ProblemError("not_found", `Document ${documentId} has no version ${versionId}`);
    if (version.hashSha256 !== hashSha256) {
      throw new ProblemError(
        "hash_mismatch",
        `Version ${versionId} has hashSha256 ${version.hashSha256}, not ${hashSha256}`,
      );
    }
  }

  private async lockAssignment(
    context: WriteContext,
    employeeId: string,
    assignmentId: string,
    { documentId, reviewedDocuments }: SignaturePayload,
  ): Promise<void> {
    const { route } = await lockOpenAssignment(context.transaction, employeeId, assignmentId);
    const documentIds = listDocumentIds(route.task);
    if (route.task.kind !== "sign" || !documentIds.includes(documentId)) {
      throw new ProblemError(
        "invalid_request",
        `Assignment ${assignmentId} does not ask to sign document ${documentId}`,
      );
    }
    await this.attachmentService.assertUnchanged(context, documentIds, reviewedDocuments);
  }
}
