import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";

import { deviceNetworkMonitor } from "@/platform/device/network-monitor";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it("reports a connection on a network without internet access", () => {
  const listener = jest.fn();
  deviceNetworkMonitor.addChangeListener(listener);

  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  emitState?.({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith({ isConnected: true });
});

it.each([
  [NetworkStateType.WIFI, true],
  [NetworkStateType.CELLULAR, false],
])("answers isOnWifi on a %s network with %s", async (type, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type });

  expect(await deviceNetworkMonitor.isOnWifi()).toBe(expected);
});
