import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { Assignment } from "@/api/generated/types.gen";
import { i18n } from "@/i18n";
import type { LocalNotification } from "@/platform/notifier";
import { selectOpenAssignments } from "@/sync/files/file-selectors";

import { type NotificationSettings, notificationSettingsValue } from "./notification-settings";
import type { NotificationTarget } from "./notification-target";
import type { AlertContext } from "./post-alerts";

/** iOS keeps only 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 50;
const LEAD_TIMES_MS = { hour: millisecondsInHour, day: millisecondsInDay };

/** Makes the scheduled reminders and the app icon's badge match the open assignments. */
export async function updateRemindersAndBadge({ client, adapters }: AlertContext): Promise<void> {
  const { notifier, clock } = adapters;
  await client.load();
  if ((await notifier.getPermission()) !== "granted") return;
  const scheduledIds = await notifier.listScheduledIds();
  const openAssignments = selectOpenAssignments(client.store.getState());
  const { reminder } = client.storedValues.getValue(notificationSettingsValue);
  const reminders = buildReminders(openAssignments, reminder, clock.getTimeMs());

  await Promise.all([
    notifier.setBadgeCount(openAssignments.filter(({ isRead }) => !isRead).length),
    ...scheduledIds
      .filter((id) => !reminders.some((expected) => expected.id === id))
      .map((id) => notifier.cancelScheduled(id)),
    ...reminders
      .filter(({ id }) => !scheduledIds.includes(id))
      .map((notification) => notifier.postNotification(notification)),
  ]);
}

function buildReminders(
  assignments: readonly Assignment[],
  reminder: NotificationSettings["reminder"],
  nowMs: number,
): LocalNotification[] {
  if (reminder === "off") return [];
  const leadTimeMs = LEAD_TIMES_MS[reminder];
  // ISO strings in UTC sort in time order, so only the deadlines that get a reminder are parsed.
  const minDeadline = new Date(nowMs + leadTimeMs).toISOString();
  return assignments
    .map(({ id, subject, deadline }) => ({ id, subject, deadline: deadline ?? "" }))
    .filter(({ deadline }) => deadline > minDeadline)
    .sort((first, second) => (first.deadline < second.deadline ? -1 : 1))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id, subject, deadline }) => ({
      id,
      subject,
      timeMs: Date.parse(deadline) - leadTimeMs,
    }))
    .map(({ id, subject, timeMs }) => ({
      // A change of time or language changes the id, which replaces the scheduled notification.
      id: `reminder/${id}/${timeMs}/${i18n.language}`,
      title: i18n.t(`notifications.reminderTitle.${reminder}`),
      body: subject,
      data: { screen: "assignment", id } satisfies NotificationTarget,
      scheduledTimeMs: timeMs,
    }));
}
