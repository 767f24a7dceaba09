import { cp } from "node:fs/promises";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

/** `attribute` belongs to the manifest's `<application>`; `fileName` is in plugins/xml/. */
type Options = { attribute: string; fileName: string };

/** Adds an XML resource to the Android project and refers to it from the manifest. */
export default function withApplicationXml(
  config: ExpoConfig,
  { attribute, fileName }: Options,
): ExpoConfig {
  const resourceName = path.basename(fileName, ".xml").replaceAll("-", "_");
  const configWithResource = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, "plugins/xml", fileName),
        path.join(platformProjectRoot, "app/src/main/res/xml", `${resourceName}.xml`),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$[`android:${attribute}`] = `@xml/${resourceName}`;
    return modConfig;
  });
}
