import type { ExpoConfig } from "expo/config";
import { withAppDelegate } from "expo/config-plugins";

const SWIFT_ANCHOR = "    let delegate = ReactNativeDelegate()\n";

const SWIFT_EXCLUSION = `    // Documents holds the files, and Application Support the replica and the outbox.
    for directory: FileManager.SearchPathDirectory in [.documentDirectory, .applicationSupportDirectory] {
      do {
        var url = try FileManager.default.url(
          for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
        var resourceValues = URLResourceValues()
        resourceValues.isExcludedFromBackup = true
        try url.setResourceValues(resourceValues)
      } catch {
        NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
      }
    }

`;

/**
 * Keeps the organisation's data out of iCloud and computer backups. The caches directory is outside
 * backups too, but iOS may purge it, unsent files included.
 */
export default function withoutIosBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(SWIFT_EXCLUSION)) return modConfig;
    if (!contents.includes(SWIFT_ANCHOR))
      throw new Error(`AppDelegate.swift lacks SWIFT_ANCHOR "${SWIFT_ANCHOR.trim()}"`);
    modConfig.modResults.contents = contents.replace(SWIFT_ANCHOR, SWIFT_EXCLUSION + SWIFT_ANCHOR);
    return modConfig;
  });
}
