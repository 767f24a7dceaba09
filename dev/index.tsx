import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import { AppRoot } from "@/app-root";
import { createSyncClient } from "@/sync/sync-client";

import { createPreviewAdapters } from "./adapters/preview-adapters";
import { setOfflineSwitch } from "./adapters/preview-network";
import { fakePushChannel } from "./adapters/preview-push-channel";
import { mountOfflineSwitch } from "./offline-switch";

mountOfflineSwitch();

const adapters = createPreviewAdapters();
const client = createSyncClient(adapters);
globalThis.paraph = { client, setOfflineSwitch, pushChannel: fakePushChannel };

registerRootComponent(() => <AppRoot adapters={adapters} client={client} />);
