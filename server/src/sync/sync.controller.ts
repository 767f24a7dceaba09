import { Get, Header, Query } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { syncPageSchema, syncQuerySchema, type SyncQuery } from "./sync.schemas.js";
import { SyncService } from "./sync.service.js";

@AppController("sync")
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Get()
  @Header("Content-Type", "application/json")
  @Operation("getChanges", syncPageSchema)
  getChanges(
    @CurrentCaller() caller: Caller,
    @Query({ schema: syncQuerySchema }) query: SyncQuery,
  ): Promise<string> {
    return this.syncService.getChanges(caller, query.since);
  }
}
