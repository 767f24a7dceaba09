import { Module } from "@nestjs/common";

import { DocumentsModule } from "../documents/documents.module.js";
import { EmployeesModule } from "../employees/employees.module.js";
import { TasksModule } from "../tasks/tasks.module.js";
import { AssignmentsService } from "./assignments.service.js";
import { ReassignmentService } from "./reassignment.service.js";

@Module({
  imports: [DocumentsModule, EmployeesModule, TasksModule],
  providers: [AssignmentsService, ReassignmentService],
  exports: [ReassignmentService],
})
export class AssignmentsModule {}
