import { Injectable } from "@nestjs/common";

import { AuditService } from "../audit/audit.service.js";
import type { CertificateRow } from "../certificates/certificates.tables.js";
import { DocumentsService } from "../documents/documents.service.js";
import type { WriteContext } from "../feed/write-context.js";
import { FileStore } from "../files/file-store.js";
import { ProblemError } from "../problems/problem-error.js";
import type { SignaturePayload } from "./signatures.schemas.js";
import { signatures } from "./signatures.tables.js";

type ConfirmedSignature = {
  id: string;
  payload: SignaturePayload;
  certificate: CertificateRow;
  cmsDer: Buffer;
  signedAt: Date;
  receivedAt: Date;
  valid: true | null;
};

@Injectable()
export class SignatureStore {
  constructor(
    private readonly auditService: AuditService,
    private readonly documentsService: DocumentsService,
    private readonly fileStore: FileStore,
  ) {}

  /** Stores the row and the `.sig` file, activates a draft and tells the document's readers. */
  async addSignature(context: WriteContext, signature: ConfirmedSignature): Promise<void> {
    const { id, payload, certificate, cmsDer, signedAt, receivedAt, valid } = signature;
    const { documentId, versionId, hashSha256, kind, assignmentId } = payload;
    const { employeeId, thumbprint: certThumbprint } = certificate;
    const file = await this.fileStore.storeBytes(context.transaction, cmsDer);
    const { rowCount } = await context.transaction
      .insert(signatures)
      .values({
        id,
        documentId,
        versionId,
        signerId: employeeId,
        kind,
        certThumbprint,
        certOwner: certificate.owner,
        certIssuer: certificate.issuer,
        certValidTo: certificate.validTo,
        signedAt,
        receivedAt,
        valid,
        fileHashSha256: file.hashSha256,
        fileSizeBytes: file.sizeBytes,
      })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ProblemError("id_conflict", `Signature ${id} already exists`);

    await this.documentsService.activateDocuments(context, [documentId]);
    await this.documentsService.subscribeEmployees(context, [{ documentId, employeeId }]);
    await this.documentsService.publishDocuments(context, [documentId]);
    await this.auditService.recordEvent(context.transaction, {
      actorType: "employee",
      actorId: employeeId,
      action: "document.sign",
      targetType: "document",
      targetId: documentId,
      details: {
        signatureId: id,
        versionId,
        hashSha256,
        kind,
        certThumbprint,
        assignmentId,
        valid,
      },
    });
  }
}
