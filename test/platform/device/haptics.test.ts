import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { createDeviceHaptics } from "@/platform/device/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

it("plays the system's pattern for the kind of feedback", () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  createDeviceHaptics({ reportError: jest.fn() }).playFeedback("warning");

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});

it("reports a playback failure without throwing", async () => {
  const error = new Error("Haptics are unavailable");
  jest.mocked(notificationAsync).mockRejectedValue(error);

  const reportedError = new Promise((reportError) => {
    createDeviceHaptics({ reportError }).playFeedback("success");
  });

  expect(await reportedError).toBe(error);
});
