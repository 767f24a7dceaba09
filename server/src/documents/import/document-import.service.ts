import { Injectable } from "@nestjs/common";

import { insertNewRows } from "../../database/row-insertion.js";
import { validateFieldWrites } from "../../document-types/field-validation.js";
import { ChangeFeed } from "../../feed/change-feed.js";
import type { WriteContext } from "../../feed/write-context.js";
import { INTEGRATION_UPLOADER_ID, UploadsService } from "../../files/uploads.service.js";
import { refreshEditors } from "../access/edit-access.js";
import { lockAuthorNames } from "../author-names.js";
import { loadVersionsByDocumentId } from "../document-loader.js";
import { DocumentsService } from "../documents.service.js";
import { documents, documentVersions } from "../documents.tables.js";
import { updateDocumentRows } from "./document-batch-writing.js";
import type { ImportedDocument } from "./document-import.schemas.js";
import { type ImportState, mergeDocument } from "./document-merge.js";

/** Stores the back end's documents with a fixed number of statements, whatever the batch size. */
@Injectable()
export class DocumentImportService {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly documentsService: DocumentsService,
    private readonly uploadsService: UploadsService,
  ) {}

  upsertDocuments(inputs: ImportedDocument[]): Promise<void> {
    return this.changeFeed.runTransaction(async (context) => {
      const { transaction } = context;
      await validateFieldWrites(
        transaction,
        inputs.map(({ id, typeId, fields }) => ({
          documentId: id,
          typeId,
          values: fields,
          isComplete: false,
        })),
      );
      const state = await this.loadImportState(context, inputs);
      const writes = inputs.flatMap((input) => mergeDocument(input, state) ?? []);
      const rows = writes.map(({ row }) => row);
      const changedRows = rows.filter(({ id }) => state.documents.has(id));
      const newRows = rows.filter(({ id }) => !state.documents.has(id));

      await insertNewRows(transaction, documents, newRows);
      await updateDocumentRows(transaction, changedRows);
      const newVersions = writes.flatMap((write) => write.newVersions);
      await insertNewRows(transaction, documentVersions, newVersions);

      const authors = rows.map(({ id, authorId }) => ({ documentId: id, employeeId: authorId }));
      await this.documentsService.subscribeEmployees(context, authors);
      const changedIds = changedRows.map(({ id }) => id);
      await refreshEditors(context, changedIds);
      await this.documentsService.publishDocuments(context, changedIds);
    });
  }

  private async loadImportState(
    context: WriteContext,
    inputs: ImportedDocument[],
  ): Promise<ImportState> {
    const { transaction } = context;
    const versions = inputs.flatMap((input) => input.versions);
    const authorIds = [...inputs, ...versions].flatMap(({ authorId }) => authorId ?? []);
    const uploadIds = [...new Set(versions.map(({ id, uploadId }) => uploadId ?? id))];
    const getAuthorName = await lockAuthorNames(transaction, authorIds);
    const rows = await this.documentsService.lockDocuments(
      context,
      inputs.map(({ id }) => id),
    );
    return {
      documents: new Map(rows.map((row) => [row.id, row])),
      versions: await loadVersionsByDocumentId(
        transaction,
        rows.map(({ id }) => id),
      ),
      uploads: await this.uploadsService.lockUploads(
        transaction,
        INTEGRATION_UPLOADER_ID,
        uploadIds,
      ),
      getAuthorName,
      now: new Date(),
    };
  }
}
