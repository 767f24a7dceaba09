import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationPermission, Notifier } from "../notifier";

const CHANNEL_ID = "workflow";

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that is posted in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    async setChannelName(name) {
      if (Platform.OS !== "android") return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
    },
    async postNotification({ id, title, body, data, scheduledTimeMs }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger:
          scheduledTimeMs === undefined
            ? { channelId: CHANNEL_ID }
            : {
                channelId: CHANNEL_ID,
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: scheduledTimeMs,
              },
      });
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    },
    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        // The module keeps the last response, and would report it again to the next listener.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  // From Android 13, `status` is "denied" before the user has ever been asked.
  return canAskAgain ? "undetermined" : "denied";
}
