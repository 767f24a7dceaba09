import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

const RESOURCE_NAME = "network_security_config";

function buildResourceXml(isHttpAllowed: boolean): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isHttpAllowed}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

/** Android release builds distrust user-installed CAs, which corporate gateways often rely on. */
export default function withNetworkSecurity(
  config: ExpoConfig,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): ExpoConfig {
  const configWithResource = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(
        path.join(directory, `${RESOURCE_NAME}.xml`),
        buildResourceXml(isHttpAllowed),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}
