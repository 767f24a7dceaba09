import type { Notification } from "@/api/generated/types.gen";
import type { OutboxAction } from "@/sync/outbox/outbox-item";

export function buildNoticeReadMark({ id, title }: Notification): OutboxAction {
  return { entity: "notification", op: "update", entityId: id, title, payload: { read: true } };
}
