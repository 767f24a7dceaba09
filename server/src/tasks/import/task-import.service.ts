import { Injectable } from "@nestjs/common";

import type { Actor } from "../../audit/actor.js";
import { AuditService } from "../../audit/audit.service.js";
import { ChangeFeed } from "../../feed/change-feed.js";
import { RouteWriterService } from "../route-writer.service.js";
import { assertAttachmentsExist } from "../task-references.js";
import { filterNewTasks, replayRoutes } from "./task-batch.js";
import type { ImportedTask } from "./task-import.schemas.js";

@Injectable()
export class TaskImportService {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly routeWriter: RouteWriterService,
    private readonly auditService: AuditService,
  ) {}

  /** A task whose id is known is left as it is, so the back end can repeat a batch. */
  async importTasks(actor: Actor, inputs: ImportedTask[]): Promise<void> {
    await this.changeFeed.runTransaction(async (context) => {
      const { transaction } = context;
      const newInputs = await filterNewTasks(transaction, inputs);
      if (newInputs.length === 0) return;
      const routes = await replayRoutes(transaction, newInputs);
      const attachmentRefs = newInputs.flatMap((input) => input.attachmentRefs);
      await assertAttachmentsExist(transaction, "record", attachmentRefs);
      await assertAttachmentsExist(transaction, "document", attachmentRefs);
      const notifications = routes.flatMap((route) => route.notifications);
      await this.routeWriter.saveTransitions(context, routes, { notifications, results: [] });
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "task.import",
        targetType: "task",
        targetId: newInputs.length === 1 ? newInputs[0].id : null,
        details: { count: newInputs.length },
      });
    });
  }
}
