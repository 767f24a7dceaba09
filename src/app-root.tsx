import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Adapters } from "@/platform/adapters";
import { AppStateProvider } from "@/state/app-state-provider";
import type { SyncClient } from "@/sync/sync-client";

const routes = require.context("./app");

type Props = { adapters: Adapters; client: SyncClient };

export function AppRoot({ adapters, client }: Props): ReactElement {
  return (
    <AppStateProvider adapters={adapters} client={client}>
      <ExpoRoot context={routes} />
    </AppStateProvider>
  );
}
