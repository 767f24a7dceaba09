import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDeviceNotifier } from "@/platform/device/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

it("creates a channel only on Android", async () => {
  await createDeviceNotifier().setChannelName("Assignments");

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

it("schedules a reminder with a date trigger", async () => {
  await createDeviceNotifier().postNotification({
    id: "reminder",
    title: "Due",
    body: "Lease",
    data: {},
    scheduledTimeMs: 5000,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: "reminder",
      trigger: expect.objectContaining({ type: "date", date: 5000 }),
    }),
  );
});

it("reports and clears the tap that launched the app", () => {
  const data = { screen: "inbox" };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createDeviceNotifier().addTapListener(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  [true, "undetermined"],
  [false, "denied"],
])("reads a denied status with canAskAgain %s as %s", async (canAskAgain, expected) => {
  jest.requireMock("expo-notifications").getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain,
  });

  expect(await createDeviceNotifier().getPermission()).toBe(expected);
});
