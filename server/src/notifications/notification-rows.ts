import { and, eq, gte, ne, or } from "drizzle-orm";

import { assignments } from "../assignments/assignments.tables.js";
import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import type { Notification } from "./notifications.schemas.js";
import { notifications } from "./notifications.tables.js";

export function getNotificationType(event: Notification["event"]): Notification["type"] {
  return event === "assigned" ? "assignment" : "notice";
}

/** The notification of a new assignment has that assignment's id, and is read once it is. */
export async function loadNotificationRows(
  executor: Executor,
  employeeId: string,
  ids: string[],
  retentionStart: Date | null,
): Promise<Notification[]> {
  const isRetained =
    retentionStart === null
      ? undefined
      : or(gte(notifications.receivedAt, retentionStart), ne(assignments.state, "completed"));
  const rows = await executor
    .select({ notification: notifications, isAssignmentRead: assignments.isRead })
    .from(notifications)
    .leftJoin(assignments, eq(assignments.id, notifications.id))
    .where(
      and(eq(notifications.employeeId, employeeId), isAnyOf(notifications.id, ids), isRetained),
    );
  return rows.map(({ notification, isAssignmentRead }) => ({
    id: notification.id,
    type: getNotificationType(notification.event),
    event: notification.event,
    refKind: notification.refKind,
    refId: notification.refId,
    title: notification.title,
    body: notification.body,
    actorId: notification.actorId,
    receivedAt: notification.receivedAt.toISOString(),
    read: notification.isRead || isAssignmentRead === true,
  }));
}
