import { z } from "zod";

import { outboxItemShape } from "../outbox/outbox-item.schemas.js";
import { dateTimeSchema, idSchema } from "../validation/common.schemas.js";

const notificationEventSchema = z
  .enum([
    "assigned",
    "taskCompleted",
    "taskRejected",
    "taskAborted",
    "assignmentForwarded",
    "assignmentWithdrawn",
    "versionConflict",
    "announcement",
  ])
  .meta({ id: "NotificationEvent" });

export const notificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(["assignment", "notice"]),
    refId: idSchema,
    title: z.string(),
    receivedAt: dateTimeSchema,
    read: z.boolean(),
    event: notificationEventSchema,
    refKind: z.enum(["assignment", "task", "document", "none"]),
    actorId: idSchema.nullable(),
    body: z.string().nullable(),
  })
  .meta({ id: "Notification" });
export type Notification = z.infer<typeof notificationSchema>;

export const readNotificationRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("notification"),
    op: z.literal("update"),
    payload: z.object({ read: z.literal(true) }),
  })
  .meta({ id: "ReadNotificationRequest" });
