import NetInfo from "@react-native-community/netinfo";
import { addNetworkStateListener, NetworkStateType } from "expo-network";

import { createDeviceNetworkMonitor } from "@/platform/device/network-monitor";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(),
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

function subscribeToChanges() {
  const listener = jest.fn();
  createDeviceNetworkMonitor().addChangeListener(listener);
  return { listener, emitState: jest.mocked(addNetworkStateListener).mock.lastCall![0] };
}

it("reports a connection on a network without internet access", () => {
  const { listener, emitState } = subscribeToChanges();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith({ isConnected: true });
});

it("reports a change of network but not a repeated state", () => {
  const { listener, emitState } = subscribeToChanges();

  emitState({ type: NetworkStateType.WIFI, isConnected: true });
  emitState({ type: NetworkStateType.WIFI, isConnected: true });
  emitState({ type: NetworkStateType.CELLULAR, isConnected: true });

  expect(listener).toHaveBeenCalledTimes(2);
});

it("turns off NetInfo's reachability requests", () => {
  createDeviceNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  ["wifi", true],
  ["cellular", false],
])("answers isOnWifi on a %s network with %s", async (type, expected) => {
  jest.requireMock("@react-native-community/netinfo").fetch.mockResolvedValue({ type });

  expect(await createDeviceNetworkMonitor().isOnWifi()).toBe(expected);
});
