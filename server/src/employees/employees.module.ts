import { Module } from "@nestjs/common";

import { EmployeeAccessService } from "./employee-access.service.js";
import { EmployeeWriter } from "./employee-writer.js";
import { EmployeesIntegrationController } from "./employees-integration.controller.js";
import { EmployeesService } from "./employees.service.js";

@Module({
  controllers: [EmployeesIntegrationController],
  providers: [EmployeeWriter, EmployeesService, EmployeeAccessService],
  exports: [EmployeesService, EmployeeAccessService],
})
export class EmployeesModule {}
