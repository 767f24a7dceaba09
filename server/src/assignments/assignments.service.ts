import { Injectable, type OnModuleInit } from "@nestjs/common";
import { eq } from "drizzle-orm";

import { AuditService } from "../audit/audit.service.js";
import { DocumentAttachmentService } from "../documents/document-attachment.service.js";
import type { WriteContext } from "../feed/write-context.js";
import { OutboxService } from "../outbox/outbox.service.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import { publishAssignment, publishTask } from "../tasks/route-feed.js";
import { RouteWriterService } from "../tasks/route-writer.service.js";
import { assertValidDecision } from "../tasks/routes/decision.js";
import { applyDecision } from "../tasks/routes/route-transitions.js";
import { listDocumentIds } from "../tasks/routes/task-route.js";
import { assertActivePerformers, lockEmployees } from "../tasks/task-references.js";
import type { CompleteAssignmentRequest } from "../tasks/task-requests.schemas.js";
import { lockAssignment, lockOpenAssignment } from "./assignment-lock.js";
import { loadAssignmentRows } from "./assignment-rows.js";
import { assignments } from "./assignments.tables.js";

@Injectable()
export class AssignmentsService implements OnModuleInit {
  constructor(
    private readonly outboxService: OutboxService,
    private readonly rowLoaders: RowLoaderRegistry,
    private readonly routeWriter: RouteWriterService,
    private readonly documentAttachments: DocumentAttachmentService,
    private readonly auditService: AuditService,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("assignments", loadAssignmentRows);
    this.outboxService.registerHandler("assignment", "complete", (context, caller, request) =>
      this.completeAssignment(context, caller.employeeId, request),
    );
    this.outboxService.registerHandler("assignment", "update", (context, caller, request) =>
      this.markRead(context, caller.employeeId, request.entityId),
    );
  }

  private async completeAssignment(
    context: WriteContext,
    employeeId: string,
    { entityId, payload }: CompleteAssignmentRequest,
  ): Promise<void> {
    const { transaction } = context;
    const { result, forwardedToId } = payload;
    const { route, assignment } = await lockOpenAssignment(transaction, employeeId, entityId);
    const decision = { result, forwardedToId, comment: payload.comment || null };
    assertValidDecision(route.task, assignment, decision);
    if (forwardedToId !== null) {
      assertActivePerformers(await lockEmployees(transaction, [forwardedToId]), [forwardedToId]);
    }
    const documentIds = listDocumentIds(route.task);
    if (result === "approved" && documentIds.length > 0) {
      await this.documentAttachments.assertUnchanged(
        context,
        documentIds,
        payload.reviewedDocuments,
      );
      if (route.task.kind === "sign") {
        await this.documentAttachments.assertSignedBy(context, documentIds, employeeId);
      }
    }
    await this.routeWriter.saveTransitions(context, [
      applyDecision(route, assignment, decision, new Date()),
    ]);
    await this.auditService.recordEvent(transaction, {
      actorType: "employee",
      actorId: employeeId,
      action: "assignment.complete",
      targetType: "assignment",
      targetId: entityId,
      details: { taskId: route.task.id, subject: route.task.subject, result, forwardedToId },
    });
  }

  private async markRead(context: WriteContext, employeeId: string, id: string): Promise<void> {
    const { route, assignment } = await lockAssignment(context.transaction, employeeId, id);
    if (assignment.isRead) return;
    const readMark = { isRead: true, state: "inProgress" } as const;
    await context.transaction.update(assignments).set(readMark).where(eq(assignments.id, id));
    publishAssignment(context, { ...assignment, ...readMark });
    publishTask(context, route);
  }
}
