import Bugsnag from "@bugsnag/expo";
import { getNetworkStateAsync } from "expo-network";

import { startCrashReporter } from "@/platform/device/crash-reporter";

const mockStart = jest.fn();
jest.mock("@bugsnag/expo", () => ({
  start: (options: unknown) => mockStart(options),
  notify: jest.fn(),
}));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it("does not start Bugsnag without a key", () => {
  startCrashReporter(undefined);

  expect(mockStart).not.toHaveBeenCalled();
});

it("records neither breadcrumbs nor sessions", () => {
  startCrashReporter("key");

  expect(mockStart).toHaveBeenCalledWith(
    expect.objectContaining({ enabledBreadcrumbTypes: [], autoTrackSessions: false }),
  );
});

it("passes a handled error to Bugsnag", () => {
  const error = new Error("Render failed");

  startCrashReporter("key").reportError(error);

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

it.each([true, false])("keeps a report only when connected: %s", async (isConnected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

  startCrashReporter("key");

  expect(await mockStart.mock.lastCall[0].onError()).toBe(isConnected);
});
