import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from "react";
import { Provider, useSelector } from "react-redux";

import type { Adapters } from "@/platform/adapters";
import type { RootState } from "@/sync/store";
import type { SyncClient } from "@/sync/sync-client";

type AppServices = { adapters: Adapters; client: SyncClient };

const AppServicesContext = createContext<AppServices | null>(null);

export function AppStateProvider({
  adapters,
  client,
  children,
}: AppServices & { children: ReactNode }): ReactElement {
  const services = useMemo(() => ({ adapters, client }), [adapters, client]);
  useEffect(() => void client.load(), [client]);
  return (
    <AppServicesContext value={services}>
      <Provider store={client.store}>{children}</Provider>
    </AppServicesContext>
  );
}

function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (services === null) throw new Error("useAppServices was called outside AppStateProvider");
  return services;
}

export function useAdapters(): Adapters {
  return useAppServices().adapters;
}

export function useSyncClient(): SyncClient {
  return useAppServices().client;
}

export const useAppSelector = useSelector.withTypes<RootState>();
