import { Module } from "@nestjs/common";

import { DocumentsModule } from "../documents/documents.module.js";
import { TasksModule } from "../tasks/tasks.module.js";
import { AssignmentsService } from "./assignments.service.js";

@Module({
  imports: [DocumentsModule, TasksModule],
  providers: [AssignmentsService],
})
export class AssignmentsModule {}
