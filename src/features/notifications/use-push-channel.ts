import { useEffect } from "react";
import { AppState } from "react-native";

import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";

import { createPushHandler } from "./handle-push-message";

/** Keeps the socket to the gateway open while the session is valid. */
export function usePushChannel(): void {
  const adapters = useAdapters();
  const client = useSyncClient();
  const hasSession = useAppSelector((state) => state.syncStatus.problem !== "sessionExpired");

  useEffect(() => {
    if (!hasSession) return undefined;
    const channel = adapters.createPushChannel(client.readConnection);
    const handleMessage = createPushHandler({ client, adapters });
    const removeHandler = channel.onMessage(
      (message) => void handleMessage(message).catch(adapters.crashReporter.reportError),
    );
    // A socket does not survive suspension or a change of network, and may not report that.
    const removeNetworkListener = adapters.network.addChangeListener(
      ({ isConnected }) => isConnected && channel.register(),
    );
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState === "active" && channel.register(),
    );
    channel.register();
    return () => {
      subscription.remove();
      removeNetworkListener();
      removeHandler();
      channel.unregister();
    };
  }, [adapters, client, hasSession]);
}
