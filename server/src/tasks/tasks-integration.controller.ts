import { Body, Get, Param, Put } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { CurrentActor, IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { batchResultSchema, idSchema, type BatchResult } from "../validation/common.schemas.js";
import { taskBatchSchema, type TaskBatch } from "./import/task-import.schemas.js";
import { TaskImportService } from "./import/task-import.service.js";
import { taskSchema, type Task } from "./tasks.schemas.js";
import { TasksService } from "./tasks.service.js";

@IntegrationController("tasks")
export class TasksIntegrationController {
  constructor(
    private readonly tasksService: TasksService,
    private readonly taskImportService: TaskImportService,
  ) {}

  @Put()
  @Operation("importTasks", batchResultSchema)
  async importTasks(
    @CurrentActor() actor: Actor,
    @Body({ schema: taskBatchSchema }) batch: TaskBatch,
  ): Promise<BatchResult> {
    await this.taskImportService.importTasks(actor, batch.tasks);
    return { count: batch.tasks.length };
  }

  @Get(":id")
  @Operation("getTask", taskSchema)
  getTask(@Param("id", { schema: idSchema }) id: string): Promise<Task> {
    return this.tasksService.getTask(id);
  }
}
