import { randomUUID } from "node:crypto";

import { Injectable, type OnModuleInit } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";

import { selectJsonRows } from "../database/json-rows.js";
import { defineStatement } from "../database/prepared-statements.js";
import type { WriteContext } from "../feed/write-context.js";
import { OutboxService } from "../outbox/outbox.service.js";
import { ProblemError } from "../problems/problem-error.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import { getNotificationType, loadNotificationRows } from "./notification-rows.js";
import { notifications, type NotificationRow } from "./notifications.tables.js";

export type NewNotification = Omit<NotificationRow, "id" | "isRead" | "receivedAt"> &
  Partial<Pick<NotificationRow, "id" | "receivedAt">>;

const insertNotifications = defineStatement((executor) => {
  const { employeeId, id, event, refId, title } = notifications;
  return executor
    .insert(notifications)
    .select(selectJsonRows(notifications, sql.placeholder("rows")))
    .onConflictDoNothing()
    .returning({ employeeId, id, event, refId, title })
    .prepare("insert_notifications");
});

@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly outboxService: OutboxService,
    private readonly rowLoaders: RowLoaderRegistry,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("notifications", loadNotificationRows);
    this.outboxService.registerHandler("notification", "update", (context, caller, request) =>
      this.markRead(context, caller.employeeId, request.entityId),
    );
  }

  /** An `id` that the employee has already received is skipped. */
  async sendNotifications(context: WriteContext, inputs: NewNotification[]): Promise<void> {
    if (inputs.length === 0) return;
    const receivedAt = new Date();
    const rows = inputs.map((input) => ({ id: randomUUID(), receivedAt, isRead: false, ...input }));
    const insertedRows = await insertNotifications(context.transaction, {
      rows: JSON.stringify(rows),
    });
    for (const row of insertedRows) {
      context.recordChange({ entity: "notifications", id: row.id, employeeIds: [row.employeeId] });
    }
    // A push makes the device sync, so the last one per employee delivers a whole batch.
    for (const row of new Map(insertedRows.map((row) => [row.employeeId, row])).values()) {
      context.queuePush(row.employeeId, {
        type: getNotificationType(row.event),
        notificationId: row.id,
        refId: row.refId,
        title: row.title,
      });
    }
  }

  private async markRead(context: WriteContext, employeeId: string, id: string): Promise<void> {
    const { rowCount } = await context.transaction
      .update(notifications)
      .set({ isRead: true })
      .where(and(eq(notifications.employeeId, employeeId), eq(notifications.id, id)));
    if (rowCount === 0) throw new ProblemError("not_found", `notification ${id} does not exist`);
    context.recordChange({ entity: "notifications", id, employeeIds: [employeeId] });
  }
}
