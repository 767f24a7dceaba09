import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { CrashReporter, Haptics } from "../adapters";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function createDeviceHaptics(crashReporter: CrashReporter): Haptics {
  return {
    playFeedback(kind) {
      const playback =
        kind === "selection" ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]);
      playback.catch((error: unknown) => crashReporter.reportError(error));
    },
  };
}
