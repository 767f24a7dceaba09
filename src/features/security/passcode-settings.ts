import { Linking, Platform } from "react-native";

/** iOS lets an app open only its own page of the settings. */
export function openPasscodeSettings(): Promise<void> {
  return Platform.OS === "android"
    ? Linking.sendIntent("android.settings.SECURITY_SETTINGS")
    : Linking.openSettings();
}
