import type { Href } from "expo-router";
import { z } from "zod";

import type { Notification } from "@/api/generated/types.gen";

/** What a tap opens. The system stores it with the notification, possibly across an app update. */
export const notificationTargetSchema = z.union([
  z.object({ screen: z.enum(["inbox", "notices"]) }),
  z.object({ screen: z.enum(["assignment", "task", "document"]), id: z.string() }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export function getNotificationTarget({ refKind, refId }: Notification): NotificationTarget {
  return refKind === "none" ? { screen: "notices" } : { screen: refKind, id: refId };
}

export function getTargetHref(target: NotificationTarget): Href {
  if ("id" in target) return `/${target.screen}/${encodeURIComponent(target.id)}`;
  return target.screen === "inbox" ? "/" : "/notices";
}
