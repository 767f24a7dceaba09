import { registerRootComponent } from "expo";

import { AppRoot } from "@/app-root";
import { runBackgroundSync } from "@/features/notifications/run-background-sync";
import { defineBackgroundSyncTask } from "@/platform/device/background-sync";
import { createDeviceAdapters } from "@/platform/device/device-adapters";
import { createSyncClient } from "@/sync/sync-client";

const adapters = createDeviceAdapters();
const client = createSyncClient(adapters);

defineBackgroundSyncTask(() => runBackgroundSync({ client, adapters }));
registerRootComponent(() => <AppRoot adapters={adapters} client={client} />);
