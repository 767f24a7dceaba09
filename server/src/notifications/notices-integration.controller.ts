import { Body, Put } from "@nestjs/common";

import { IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { batchResultSchema, type BatchResult } from "../validation/common.schemas.js";
import { noticeBatchSchema, type NoticeBatch } from "./notices.schemas.js";
import { NoticesService } from "./notices.service.js";

@IntegrationController("notices")
export class NoticesIntegrationController {
  constructor(private readonly noticesService: NoticesService) {}

  @Put()
  @Operation("postNotices", batchResultSchema)
  async postNotices(@Body({ schema: noticeBatchSchema }) batch: NoticeBatch): Promise<BatchResult> {
    await this.noticesService.postNotices(batch.notices);
    return { count: batch.notices.length };
  }
}
