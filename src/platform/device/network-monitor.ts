import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import { addNetworkStateListener } from "expo-network";

import type { NetworkMonitor } from "../adapters";

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // NetInfo would otherwise poll a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addChangeListener(listener) {
      let previousKey: string | null = null;
      const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
        // Android repeats the same state on each change of signal strength or bandwidth.
        const key = [type, isConnected, isInternetReachable].join();
        if (key === previousKey) return;
        previousKey = key;
        // `isInternetReachable` is false on a LAN or VPN that reaches the gateway.
        listener({ isConnected: isConnected === true });
      });
      return () => subscription.remove();
    },
    async isOnWifi() {
      // On iOS, expo-network reports Wi-Fi under a VPN as an unknown type.
      const { type } = await NetInfo.fetch();
      return type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet;
    },
  };
}
