import { z } from "zod";

import { i18n } from "@/i18n";
import type { Adapters } from "@/platform/adapters";
import { defineStoredValue } from "@/sync/stored-values/definitions";
import type { SyncClient } from "@/sync/sync-client";

import {
  buildAlert,
  buildMessageAlert,
  type EventMessage,
  listUnseenNotifications,
  summariseAlerts,
} from "./alerts";
import { notificationSettingsValue } from "./notification-settings";

/** Covers a push message whose row arrives later, and an assignment that Undo opens again. */
const KEPT_SEEN_ID_COUNT = 500;

export type AlertContext = { client: SyncClient; adapters: Adapters };

/** Null until the initial sync, whose backlog raises no alert. */
const alertedIdsValue = defineStoredValue({
  key: "alertedNotificationIds",
  scope: "account",
  schema: z.array(z.string()).nullable(),
  defaultValue: null,
});

/** Raises one alert for each unseen notification and each of `messages`, and none of them twice. */
export async function postNewAlerts(
  { client, adapters }: AlertContext,
  messages: readonly EventMessage[] = [],
): Promise<void> {
  const state = client.store.getState();
  if (!state.account?.lastSyncAt) return;
  const storedIds = client.storedValues.getValue(alertedIdsValue);
  const alertedIds = new Set(storedIds);
  const unseenNotifications = listUnseenNotifications(state);
  const newAlerts = [
    ...unseenNotifications
      .filter(({ id }) => !alertedIds.has(id))
      .map((notification) => buildAlert(notification, state, i18n.t)),
    ...messages
      .filter(
        ({ notificationId: id }) => !alertedIds.has(id) && !state.replica.notifications.has(id),
      )
      .map((message) => buildMessageAlert(message, i18n.t)),
  ];
  if (storedIds !== null && newAlerts.length === 0) return;

  // Nothing is awaited between reading and setting the ids, so concurrent calls cannot both post.
  const unseenIds = new Set(unseenNotifications.map(({ id }) => id));
  const allIds = [...alertedIds, ...newAlerts.map(({ id }) => id)];
  const keptIds = allIds.filter(
    (id, index) => unseenIds.has(id) || index >= allIds.length - KEPT_SEEN_ID_COUNT,
  );
  await client.storedValues.setValue(alertedIdsValue, keptIds);
  if (storedIds === null) return;

  const { isEnabledByType } = client.storedValues.getValue(notificationSettingsValue);
  for (const type of ["assignment", "notice"] as const) {
    const alerts = newAlerts.filter((alert) => alert.type === type && isEnabledByType[type]);
    for (const alert of summariseAlerts(type, alerts, i18n.t))
      await adapters.notifier.postNotification(alert);
  }
}
