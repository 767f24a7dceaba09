import { Module } from "@nestjs/common";

import { DirectoriesService } from "./directories.service.js";
import { DirectoryQueriesService } from "./directory-queries.service.js";
import { RecordsIntegrationController } from "./records-integration.controller.js";

@Module({
  controllers: [RecordsIntegrationController],
  providers: [DirectoriesService, DirectoryQueriesService],
  exports: [DirectoriesService, DirectoryQueriesService],
})
export class DirectoriesModule {}
