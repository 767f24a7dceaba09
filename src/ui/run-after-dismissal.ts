import { Platform } from "react-native";

import { durationsMs } from "@/theme/tokens";

/**
 * iOS refuses to present a sheet, dialog or system picker while another one is closing, and the
 * sheet component reports no end of its animation.
 */
export function runAfterDismissal(callback: () => void): void {
  if (Platform.OS === "ios") setTimeout(callback, durationsMs.slow);
  else callback();
}
