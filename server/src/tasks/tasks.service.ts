import { Injectable, type OnModuleInit } from "@nestjs/common";
import { eq } from "drizzle-orm";

import { AuditService } from "../audit/audit.service.js";
import { Database } from "../database/database.js";
import { readSnapshot } from "../database/snapshot.js";
import { DocumentAttachmentService } from "../documents/document-attachment.service.js";
import type { WriteContext } from "../feed/write-context.js";
import { OutboxService } from "../outbox/outbox.service.js";
import { ProblemError } from "../problems/problem-error.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import { lockParticipantRoute } from "./route-queries.js";
import { RouteWriterService } from "./route-writer.service.js";
import { buildTaskRow } from "./routes/new-task.js";
import { abortRoute, startRoute } from "./routes/route-transitions.js";
import { listDocumentIds } from "./routes/task-route.js";
import {
  assertActivePerformers,
  assertAttachmentsExist,
  getEmployeeName,
  lockEmployees,
} from "./task-references.js";
import type { CreateTaskRequest } from "./task-requests.schemas.js";
import { loadTaskRows, loadTasks } from "./task-rows.js";
import type { Task } from "./tasks.schemas.js";
import { tasks } from "./tasks.tables.js";

@Injectable()
export class TasksService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly outboxService: OutboxService,
    private readonly rowLoaders: RowLoaderRegistry,
    private readonly routeWriter: RouteWriterService,
    private readonly documentAttachments: DocumentAttachmentService,
    private readonly auditService: AuditService,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("tasks", loadTaskRows);
    this.outboxService.registerHandler("task", "create", (context, caller, request) =>
      this.startTask(context, caller.employeeId, request),
    );
    this.outboxService.registerHandler("task", "update", (context, caller, request) =>
      this.abortTask(context, caller.employeeId, request.entityId),
    );
  }

  async getTask(taskId: string): Promise<Task> {
    const matches = await readSnapshot(this.database, (transaction) =>
      loadTasks(transaction, eq(tasks.id, taskId)),
    );
    if (matches.length === 0) throw new ProblemError("not_found", `task ${taskId} does not exist`);
    return matches[0];
  }

  private async startTask(
    context: WriteContext,
    authorId: string,
    { entityId: id, payload }: CreateTaskRequest,
  ): Promise<void> {
    const { transaction } = context;
    const employeeLookup = await lockEmployees(transaction, [authorId, ...payload.performerIds]);
    const parent = payload.parentTaskId
      ? await lockParticipantRoute(transaction, authorId, payload.parentTaskId)
      : null;
    assertActivePerformers(employeeLookup, payload.performerIds);
    const authorName = getEmployeeName(employeeLookup, authorId);
    const task = buildTaskRow(
      { ...payload, id, authorId, authorName, createdAt: new Date() },
      parent?.task ?? null,
    );
    await assertAttachmentsExist(transaction, "record", task.attachmentRefs);
    await this.documentAttachments.assertAttachable(
      context,
      listDocumentIds(task).map((documentId) => ({ documentId, employeeId: authorId })),
    );
    await this.routeWriter.saveTransitions(context, [startRoute(task, task.createdAt)]);
    await this.recordAuditEvent(context, "task.start", authorId, id);
  }

  private async abortTask(context: WriteContext, employeeId: string, id: string): Promise<void> {
    const route = await lockParticipantRoute(context.transaction, employeeId, id);
    if (route.task.authorId !== employeeId) {
      throw new ProblemError("no_rights", `only the author may abort task ${id}`);
    }
    if (route.task.state === "aborted") return;
    if (route.task.state === "completed") {
      throw new ProblemError("task_finished", `task ${id} is already completed`);
    }
    await this.routeWriter.saveTransitions(context, [abortRoute(route, employeeId, new Date())]);
    await this.recordAuditEvent(context, "task.abort", employeeId, id);
  }

  private recordAuditEvent(
    context: WriteContext,
    action: string,
    actorId: string,
    targetId: string,
  ): Promise<void> {
    const event = { actorType: "employee", actorId, action, targetType: "task", targetId } as const;
    return this.auditService.recordEvent(context.transaction, event);
  }
}
