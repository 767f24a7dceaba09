import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceBiometrics } from "@/platform/device/biometrics";
import { deviceScreenPrivacy } from "@/platform/device/screen-privacy";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

it.each([
  [SecurityLevel.SECRET, { success: true }, "authenticated"],
  [SecurityLevel.BIOMETRIC_STRONG, { success: false, error: "user_cancel" }, "refused"],
  [SecurityLevel.BIOMETRIC_STRONG, { success: false, error: "not_enrolled" }, "refused"],
  [SecurityLevel.NONE, { success: false, error: "passcode_not_set" }, "noPasscode"],
] as const)("reads security level %i and result %j as %s", async (level, result, outcome) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await deviceBiometrics.authenticate("Unlock")).toBe(outcome);
});

it.each([
  [
    true,
    {
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    },
  ],
  [
    false,
    {
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
      android: ScreenCapture.allowScreenCaptureAsync,
    },
  ],
] as const)(
  "applies isHidden %s with the platform's own protection",
  async (isHidden, functions) => {
    await deviceScreenPrivacy.setContentHidden(isHidden);

    expect(Platform.OS === "ios" ? functions.ios : functions.android).toHaveBeenCalled();
  },
);
