import { useEffect } from "react";
import { AppState } from "react-native";

import { useAdapters, useSyncClient } from "@/state/app-state-provider";

/** Syncs at launch, on return to the foreground and when the network changes. */
export function useSyncTriggers(): void {
  const client = useSyncClient();
  const { network } = useAdapters();

  useEffect(() => {
    void client.requestSync("foreground");
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void client.requestSync("foreground");
    });
    // A lost network also starts a run, whose failure is what marks the app as offline.
    const removeNetworkListener = network.addChangeListener(
      ({ isConnected }) => void client.requestSync(isConnected ? "reconnection" : "timer"),
    );
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
    };
  }, [client, network]);
}
