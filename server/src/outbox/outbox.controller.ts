import { Body, Delete, Param, Post } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { idSchema } from "../validation/common.schemas.js";
import {
  cancelOutcomeSchema,
  receiptSchema,
  type CancelOutcome,
  type Receipt,
} from "./outbox-item.schemas.js";
import { outboxRequestSchema, type OutboxRequest } from "./outbox.schemas.js";
import { OutboxService } from "./outbox.service.js";

@AppController("outbox")
export class OutboxController {
  constructor(private readonly outboxService: OutboxService) {}

  @Post()
  @Operation("sendOutboxItem", receiptSchema)
  sendItem(
    @CurrentCaller() caller: Caller,
    @Body({ schema: outboxRequestSchema }) request: OutboxRequest,
  ): Promise<Receipt> {
    return this.outboxService.applyItem(caller, request);
  }

  @Delete(":id")
  @Operation("cancelOutboxItem", cancelOutcomeSchema)
  cancelItem(
    @CurrentCaller() caller: Caller,
    @Param("id", { schema: idSchema }) itemId: string,
  ): Promise<CancelOutcome> {
    return this.outboxService.cancelItem(caller, itemId);
  }
}
