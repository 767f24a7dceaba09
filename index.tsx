import { registerRootComponent } from "expo";

import { AppRoot } from "@/app-root";
import { createDeviceAdapters } from "@/platform/device/device-adapters";
import { createSyncClient } from "@/sync/sync-client";

const adapters = createDeviceAdapters();
const client = createSyncClient(adapters);

registerRootComponent(() => <AppRoot adapters={adapters} client={client} />);
