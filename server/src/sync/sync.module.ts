import { Global, Module } from "@nestjs/common";

import { RowLoaderRegistry } from "./row-loader-registry.js";
import { SyncController } from "./sync.controller.js";
import { SyncService } from "./sync.service.js";

@Global()
@Module({
  controllers: [SyncController],
  providers: [RowLoaderRegistry, SyncService],
  exports: [RowLoaderRegistry],
})
export class SyncModule {}
