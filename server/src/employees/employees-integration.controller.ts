import { Body, Put } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { CurrentActor, IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { batchResultSchema, type BatchResult } from "../validation/common.schemas.js";
import { employeeBatchSchema, type EmployeeBatch } from "./employees.schemas.js";
import { EmployeesService } from "./employees.service.js";

@IntegrationController("employees")
export class EmployeesIntegrationController {
  constructor(private readonly employeesService: EmployeesService) {}

  @Put()
  @Operation("upsertEmployees", batchResultSchema)
  async upsertEmployees(
    @CurrentActor() actor: Actor,
    @Body({ schema: employeeBatchSchema }) { employees }: EmployeeBatch,
  ): Promise<BatchResult> {
    await this.employeesService.upsertEmployees(employees, actor);
    return { count: employees.length };
  }
}
