import { Body, Post } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { receiptSchema } from "../outbox/outbox-item.schemas.js";
import type { Receipt } from "../outbox/outbox-item.schemas.js";
import { OutboxService } from "../outbox/outbox.service.js";
import { signRequestSchema } from "./signatures.schemas.js";
import type { SignRequest } from "./signatures.schemas.js";

@AppController("sign")
export class SignaturesController {
  constructor(private readonly outboxService: OutboxService) {}

  @Post()
  @Operation("signWithServerCertificate", receiptSchema)
  signWithServerCertificate(
    @CurrentCaller() caller: Caller,
    @Body({ schema: signRequestSchema }) request: SignRequest,
  ): Promise<Receipt> {
    return this.outboxService.applyItem(caller, request);
  }
}
