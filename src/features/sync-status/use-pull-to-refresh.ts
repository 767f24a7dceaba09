import { router } from "expo-router";
import { useState } from "react";

import { useSyncClient } from "@/state/app-state-provider";

type PullToRefresh = { refreshing: boolean; onRefresh: () => void };

/** Props for a list or a `RefreshControl`. Only a sync that the user asked for shows the spinner. */
export function usePullToRefresh(): PullToRefresh {
  const client = useSyncClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runSync(): Promise<void> {
    setIsRefreshing(true);
    const outcome = await client.requestSync("manual");
    setIsRefreshing(false);
    if (outcome === "sessionExpired") router.navigate("/sign-in");
  }

  return { refreshing: isRefreshing, onRefresh: () => void runSync() };
}
