import Bugsnag from "@bugsnag/expo";
import { getNetworkStateAsync } from "expo-network";

import type { CrashReporter } from "../adapters";

async function isDeviceConnected(): Promise<boolean> {
  const { isConnected } = await getNetworkStateAsync();
  return isConnected === true;
}

/** Without `apiKey`, errors go to the device log only. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: (error) => console.error(error) };

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would record gateway URLs, which hold search terms, and console arguments.
    enabledBreadcrumbTypes: [],
    // Returning false drops a report that Bugsnag would otherwise queue.
    onError: isDeviceConnected,
  });
  return {
    reportError: (error) =>
      Bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
