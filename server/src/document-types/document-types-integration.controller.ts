import { Body, Put } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { CurrentActor, IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { type BatchResult, batchResultSchema } from "../validation/common.schemas.js";
import { type DocumentTypeBatch, documentTypeBatchSchema } from "./document-types.schemas.js";
import { DocumentTypesService } from "./document-types.service.js";

@IntegrationController("document-types")
export class DocumentTypesIntegrationController {
  constructor(private readonly documentTypesService: DocumentTypesService) {}

  @Put()
  @Operation("upsertDocumentTypes", batchResultSchema)
  async upsertDocumentTypes(
    @CurrentActor() actor: Actor,
    @Body({ schema: documentTypeBatchSchema }) { documentTypes }: DocumentTypeBatch,
  ): Promise<BatchResult> {
    await this.documentTypesService.upsertDocumentTypes(actor, documentTypes);
    return { count: documentTypes.length };
  }
}
