import { Platform } from "react-native";

/** UIKit's modal transition takes up to 500 ms, and starts a frame or two after the call. */
const IOS_DISMISSAL_DURATION_MS = 600;

/** iOS refuses to present a sheet, dialog or system picker while another one is closing. */
export function runAfterDismissal(callback: () => void): void {
  if (Platform.OS === "ios") setTimeout(callback, IOS_DISMISSAL_DURATION_MS);
  else callback();
}
