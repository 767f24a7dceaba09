import { Body, Put } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { CurrentActor, IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { batchResultSchema, type BatchResult } from "../validation/common.schemas.js";
import { DirectoriesService } from "./directories.service.js";
import { recordBatchSchema, type RecordBatch } from "./record-input.schemas.js";

@IntegrationController("records")
export class RecordsIntegrationController {
  constructor(private readonly directoriesService: DirectoriesService) {}

  @Put()
  @Operation("upsertRecords", batchResultSchema)
  async upsertRecords(
    @CurrentActor() actor: Actor,
    @Body({ schema: recordBatchSchema }) batch: RecordBatch,
  ): Promise<BatchResult> {
    await this.directoriesService.saveRecords(actor, batch);
    return { count: batch.records.length + batch.deletedIds.length };
  }
}
