import { act, configure, render, screen } from "@testing-library/react-native";
import { ExpoRoot, usePathname } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { type ReactNode, useEffect } from "react";
import { Dimensions } from "react-native";

import { AppStateProvider } from "@/state/app-state-provider";
import type { Credentials } from "@/sync/session/create-session";
import { createSyncClient } from "@/sync/sync-client";

import { createFakeAdapters, type FakeAdapters } from "../fakes/fake-adapters";
import { addCleanup } from "./cleanup";
import { startFaultProxy } from "./fault-proxy";

// `findBy` queries wait for real requests, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

export type MountOptions = {
  /** The first route. */
  path?: string;
  adapters?: FakeAdapters;
  isTablet?: boolean;
  /** The app signs in and syncs before it renders. Without a user it opens on Connect. */
  user?: Pick<Credentials, "login" | "password">;
};

/** Renders the real routes with fake adapters, connected to `gatewayUrl` through a fault proxy. */
export async function mountApp(gatewayUrl: string, options: MountOptions = {}) {
  const { adapters = createFakeAdapters(), path = "/", isTablet = false, user } = options;
  const proxy = await startFaultProxy(gatewayUrl);
  let client = createSyncClient(adapters);
  let pathname = "";
  addCleanup(() => client.stopSync().then(() => proxy.stop()));

  function PathnameObserver({ children }: { children?: ReactNode }) {
    const currentPathname = usePathname();
    useEffect(() => void (pathname = currentPathname), [currentPathname]);
    return children;
  }

  async function renderRoutes(location: string) {
    await client.load();
    render(
      <AppStateProvider adapters={adapters} client={client}>
        <ExpoRoot
          context={getMockContext("./src/app")}
          location={location}
          wrapper={PathnameObserver}
        />
      </AppStateProvider>,
    );
    await act(async () => {});
  }

  if (user) {
    await client.signIn({ serverUrl: proxy.url, login: user.login, password: user.password });
    await client.requestSync("manual");
  }
  const size = isTablet ? { width: 1180, height: 820 } : { width: 390, height: 844 };
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  // Answers arrive over real sockets at any moment, so their updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await renderRoutes(path);

  return {
    adapters,
    proxy,
    get client() {
      return client;
    },
    getPathname: () => pathname,
    syncNow: () => act(() => client.requestSync("manual")),
    /** Moves the app's clock, for example past the Undo delay. */
    advanceTime: (durationMs: number) => act(async () => adapters.clock.advanceTime(durationMs)),
    async setOffline(isOffline: boolean) {
      proxy.setFault(isOffline ? "offline" : null);
      await act(async () => adapters.network.setConnected(!isOffline));
    },
    /** Ends the app and launches it again on the same storage. */
    async restart(restartPath = "/") {
      screen.unmount();
      await client.stopSync();
      client = createSyncClient(adapters);
      await renderRoutes(restartPath);
    },
  };
}
