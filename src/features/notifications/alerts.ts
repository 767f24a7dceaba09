import type { Notification, PushMessage } from "@/api/generated/types.gen";
import type { TFunction } from "@/i18n";
import type { LocalNotification } from "@/platform/notifier";
import type { RootState } from "@/sync/store";
import {
  selectAssignments,
  selectEmployees,
  selectNotifications,
} from "@/sync/views/row-selectors";

import { getNotificationTarget, type NotificationTarget } from "./notification-target";

const MAX_SEPARATE_ALERT_COUNT = 3;

/** One event to tell the user about. `id` is that of the gateway's notification. */
export type Alert = LocalNotification & { type: Notification["type"]; data: NotificationTarget };

export type EventMessage = Extract<PushMessage, { notificationId: string }>;

/** The notifications whose subject the user has not seen yet, on this device or another. */
export function listUnseenNotifications(state: RootState): Notification[] {
  const assignments = selectAssignments(state);
  return [...selectNotifications(state).values()].filter(({ type, read, refId }) => {
    if (read) return false;
    return type === "notice" || assignments.get(refId)?.state === "new";
  });
}

export function getEventHeading(
  { event, actorId }: Notification,
  state: RootState,
  t: TFunction,
): string {
  const actorName = actorId === null ? undefined : selectEmployees(state).get(actorId)?.name;
  return [t(`notifications.events.${event}`), actorName].filter(Boolean).join(" · ");
}

export function buildAlert(notification: Notification, state: RootState, t: TFunction): Alert {
  const { id, type, title } = notification;
  return {
    id,
    type,
    title: getEventHeading(notification, state, t),
    body: title,
    data: getNotificationTarget(notification),
  };
}

/** For a push message whose rows have not been pulled yet. */
export function buildMessageAlert(
  { notificationId, type, refId, title }: EventMessage,
  t: TFunction,
): Alert {
  const alert = { id: notificationId, type, body: title };
  return type === "assignment"
    ? {
        ...alert,
        title: t("notifications.events.assigned"),
        data: { screen: "assignment", id: refId },
      }
    : { ...alert, title: t("notifications.events.announcement"), data: { screen: "notices" } };
}

/** Replaces many alerts of one type with a summary. */
export function summariseAlerts(
  type: Alert["type"],
  alerts: readonly Alert[],
  t: TFunction,
): readonly Alert[] {
  if (alerts.length <= MAX_SEPARATE_ALERT_COUNT) return alerts;
  const listedAlerts = alerts.slice(0, MAX_SEPARATE_ALERT_COUNT);
  return [
    {
      id: `summary/${listedAlerts[0]?.id}`,
      type,
      title: t(`notifications.summary.${type}`, { count: alerts.length }),
      body: `${listedAlerts.map(({ body }) => body).join("\n")}\n…`,
      data: { screen: type === "assignment" ? "inbox" : "notices" },
    },
  ];
}
