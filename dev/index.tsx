import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";

import { AppRoot } from "@/app-root";
import { createSyncClient } from "@/sync/sync-client";
import { fontFamilies } from "@/theme/tokens";

import { createPreviewAdapters } from "./adapters/preview-adapters";
import { setOfflineSwitch } from "./adapters/preview-network";
import { fakePushChannel } from "./adapters/preview-push-channel";
import { keepCoveredScreenLayout } from "./covered-screens";
import { mountOfflineSwitch } from "./offline-switch";

mountOfflineSwitch();
keepCoveredScreenLayout();

const adapters = createPreviewAdapters();
const client = createSyncClient(adapters);
globalThis.paraph = { client, setOfflineSwitch, pushChannel: fakePushChannel };

// A phone build embeds the fonts: see the expo-font plugin in app.config.ts.
void loadAsync({
  [fontFamilies.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [fontFamilies.medium]: require("../assets/fonts/Inter-Medium.ttf"),
}).finally(() => registerRootComponent(() => <AppRoot adapters={adapters} client={client} />));
