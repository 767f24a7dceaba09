import { Body, Get, Param, Put } from "@nestjs/common";

import { IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { type BatchResult, batchResultSchema, idSchema } from "../validation/common.schemas.js";
import { DocumentQueriesService } from "./document-queries.service.js";
import { type Document, documentSchema } from "./documents.schemas.js";
import { type DocumentBatch, documentBatchSchema } from "./import/document-import.schemas.js";
import { DocumentImportService } from "./import/document-import.service.js";

@IntegrationController("documents")
export class DocumentsIntegrationController {
  constructor(
    private readonly documentImport: DocumentImportService,
    private readonly documentQueries: DocumentQueriesService,
  ) {}

  @Put()
  @Operation("upsertDocuments", batchResultSchema)
  async upsertDocuments(
    @Body({ schema: documentBatchSchema }) { documents }: DocumentBatch,
  ): Promise<BatchResult> {
    await this.documentImport.upsertDocuments(documents);
    return { count: documents.length };
  }

  @Get(":id")
  @Operation("getIntegrationDocument", documentSchema)
  getDocument(@Param("id", { schema: idSchema }) id: string): Promise<Document> {
    return this.documentQueries.getDocument(null, id);
  }
}
