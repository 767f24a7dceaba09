import { Module } from "@nestjs/common";

import { DownloadsService } from "./downloads.service.js";
import { FilePurgeService } from "./file-purge.service.js";
import { FileStore } from "./file-store.js";
import { FilesIntegrationController } from "./files-integration.controller.js";
import { FilesController } from "./files.controller.js";
import { UploadsService } from "./uploads.service.js";

@Module({
  controllers: [FilesController, FilesIntegrationController],
  providers: [FileStore, UploadsService, DownloadsService, FilePurgeService],
  exports: [FileStore, UploadsService],
})
export class FilesModule {}
