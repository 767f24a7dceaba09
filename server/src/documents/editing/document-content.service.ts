import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import type { Caller } from "../../auth/caller.js";
import { validateFieldWrites } from "../../document-types/field-validation.js";
import type { WriteContext } from "../../feed/write-context.js";
import { UploadsService } from "../../files/uploads.service.js";
import { NotificationsService } from "../../notifications/notifications.service.js";
import { ProblemError } from "../../problems/problem-error.js";
import { createSearchText } from "../../search/search-text.js";
import { lockAuthorNames } from "../author-names.js";
import { loadVersionsByDocumentId } from "../document-loader.js";
import type {
  CreateDocumentRequest,
  CreateVersionRequest,
  NewVersion,
} from "../document-requests.schemas.js";
import { DocumentsService } from "../documents.service.js";
import { documents, type DocumentVersionRow, documentVersions } from "../documents.tables.js";
import { mergeFieldValues } from "../field-values.js";
import { getUploadedContent } from "../version-content.js";
import { assertEditable } from "./editable-document.js";

type VersionIdentity = Pick<DocumentVersionRow, "id" | "documentId" | "number" | "authorId">;

/** The outbox items that carry a file: a new document and a new version. */
@Injectable()
export class DocumentContentService {
  constructor(
    private readonly documentsService: DocumentsService,
    private readonly uploadsService: UploadsService,
    private readonly notificationsService: NotificationsService,
  ) {}

  async createDocument(
    context: WriteContext,
    { employeeId }: Caller,
    { entityId: documentId, payload }: CreateDocumentRequest,
  ): Promise<void> {
    const { transaction } = context;
    const { typeId, name, fields } = payload;
    await validateFieldWrites(transaction, [
      { documentId, typeId, values: fields, isComplete: true },
    ]);
    const getAuthorName = await lockAuthorNames(transaction, [employeeId]);
    const now = new Date();
    const { rowCount } = await transaction
      .insert(documents)
      .values({
        id: documentId,
        typeId,
        name,
        authorId: employeeId,
        fields: mergeFieldValues({}, fields),
        status: "draft",
        isFormalized: false,
        isOrganisationWide: false,
        deleted: false,
        createdAt: now,
        updatedAt: now,
        searchText: createSearchText(name, getAuthorName(employeeId)),
        searchNumber: "",
      })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ProblemError("id_conflict", `Document id ${documentId} is taken`);

    const identity = { id: payload.versionId, documentId, number: 1, authorId: employeeId };
    await this.insertVersion(context, identity, payload.version);
    await this.documentsService.subscribeEmployees(context, [{ documentId, employeeId }]);
  }

  async createVersion(
    context: WriteContext,
    { employeeId }: Caller,
    { entityId: id, payload }: CreateVersionRequest,
  ): Promise<void> {
    const { documentId, baseVersionId, version } = payload;
    const document = await this.documentsService.lockReadableDocument(
      context,
      employeeId,
      documentId,
    );
    await assertEditable(context.transaction, employeeId, document);
    const versionsByDocumentId = await loadVersionsByDocumentId(context.transaction, [documentId]);
    const versions = versionsByDocumentId.get(documentId) ?? [];
    const baseVersion = versions.find((candidate) => candidate.id === baseVersionId);
    if (baseVersion?.hashSha256 === version.hashSha256) return;

    if (baseVersion !== versions.at(-1)) {
      if (!payload.asExtraVersion) {
        const detail = `baseVersionId ${baseVersionId} is not the latest version of ${documentId}`;
        throw new ProblemError("version_conflict", detail, { documentId });
      }
      await this.notificationsService.sendNotifications(context, [
        {
          employeeId,
          event: "versionConflict",
          refKind: "document",
          refId: documentId,
          title: document.name,
          actorId: versions.at(-1)?.authorId ?? null,
          body: null,
        },
      ]);
    }
    const number = versions.length + 1;
    await this.insertVersion(context, { id, documentId, number, authorId: employeeId }, version);
    await this.documentsService.publishDocuments(context, [documentId]);
  }

  private async insertVersion(
    { transaction }: WriteContext,
    identity: VersionIdentity,
    version: NewVersion,
  ): Promise<void> {
    const { id, documentId, authorId } = identity;
    const uploads = await this.uploadsService.lockUploads(transaction, authorId, [id]);
    const content = getUploadedContent(uploads, id);
    if (content.hashSha256 !== version.hashSha256 || content.sizeBytes !== version.sizeBytes) {
      const detail = `Upload ${id} has SHA-256 ${content.hashSha256} and ${content.sizeBytes} bytes`;
      throw new ProblemError("hash_mismatch", detail, { documentId });
    }
    const now = new Date();
    const { rowCount } = await transaction
      .insert(documentVersions)
      .values({ ...identity, ...version, ...content, createdAt: now })
      .onConflictDoNothing({ target: documentVersions.id });
    if (rowCount === 0) throw new ProblemError("id_conflict", `Version id ${id} is taken`);
    await transaction
      .update(documents)
      .set({ isFormalized: content.viewHashSha256 !== null, updatedAt: now })
      .where(eq(documents.id, documentId));
  }
}
