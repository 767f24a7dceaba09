import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** AsyncStorage holds 6 MB on Android by default, less than the replica of a large organisation. */
export default function withAsyncStorageSize(
  config: ExpoConfig,
  { sizeMegabytes }: { sizeMegabytes: number },
): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMegabytes),
    );
    return modConfig;
  });
}
