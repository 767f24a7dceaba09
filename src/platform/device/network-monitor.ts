import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";

import type { NetworkMonitor } from "../adapters";

export const deviceNetworkMonitor: NetworkMonitor = {
  addChangeListener(listener) {
    // `isInternetReachable` is ignored: it is false on a LAN or VPN that reaches the gateway.
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener({ isConnected: isConnected === true }),
    );
    return () => subscription.remove();
  },
  async isOnWifi() {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },
};
