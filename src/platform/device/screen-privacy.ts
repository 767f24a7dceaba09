import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { ScreenPrivacy } from "../screen-privacy";

const MAX_BLUR_INTENSITY = 1;

/**
 * iOS blurs only the root view, so a presented modal or sheet needs `WindowOverlay` as well.
 * Android has no blur: its FLAG_SECURE empties the app switcher's card and also blocks screenshots.
 */
export const deviceScreenPrivacy: ScreenPrivacy = {
  setContentHidden(isHidden) {
    if (Platform.OS === "android")
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
