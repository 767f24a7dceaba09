import { Module } from "@nestjs/common";

import { DocumentsModule } from "../documents/documents.module.js";
import { NotificationsModule } from "../notifications/notifications.module.js";
import { OrganisationModule } from "../organisation/organisation.module.js";
import { TaskImportService } from "./import/task-import.service.js";
import { ResultsIntegrationController } from "./results/results-integration.controller.js";
import { ResultsService } from "./results/results.service.js";
import { RouteWriterService } from "./route-writer.service.js";
import { TasksIntegrationController } from "./tasks-integration.controller.js";
import { TasksService } from "./tasks.service.js";

@Module({
  imports: [DocumentsModule, NotificationsModule, OrganisationModule],
  controllers: [TasksIntegrationController, ResultsIntegrationController],
  providers: [ResultsService, RouteWriterService, TaskImportService, TasksService],
  exports: [RouteWriterService],
})
export class TasksModule {}
