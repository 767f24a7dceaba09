import { Get, Query } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { syncPageSchema, syncQuerySchema, type SyncQuery } from "./sync.schemas.js";
import { SyncService, type SyncResponse } from "./sync.service.js";

@AppController("sync")
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Get()
  @Operation("getChanges", syncPageSchema)
  getChanges(
    @CurrentCaller() caller: Caller,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<SyncResponse> {
    return this.syncService.getChanges(caller, query.since);
  }
}
