import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { hasErrorCode } from "@/api/gateway-error";
import { searchDocuments } from "@/api/generated/sdk.gen";
import type { SearchResult } from "@/api/generated/types.gen";
import { zSearchResult } from "@/api/generated/zod.gen";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { useDebouncedValue } from "@/ui/use-debounced-value";

const TYPING_DELAY_MS = 250;

export type GatewaySearch =
  | { status: "idle" | "offline" }
  /** While searching, `result` answers an earlier query. */
  | { status: "searching" | "done"; result: SearchResult | undefined }
  | { status: "failed"; error: Error; retry: () => void };

export function useGatewaySearch(typedQuery: string): GatewaySearch {
  const client = useSyncClient();
  const isOffline = useAppSelector((state) => selectSyncStatus(state).connection === "offline");
  const query = useDebouncedValue(typedQuery, TYPING_DELAY_MS);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ["search", query],
    queryFn: ({ signal }) =>
      client.callGateway(zSearchResult, (options) =>
        searchDocuments({ ...options, signal, query: { query } }),
      ),
    enabled: query !== "" && !isOffline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useEffect(
    () => (error ? client.onPullComplete(() => void refetch()) : undefined),
    [client, error, refetch],
  );

  if (isOffline || hasErrorCode(error, "no_response")) return { status: "offline" };
  if (typedQuery === "") return { status: "idle" };
  if (error) return { status: "failed", error, retry: () => void refetch() };
  const isCurrent = data !== undefined && !isPlaceholderData && query === typedQuery;
  return { status: isCurrent ? "done" : "searching", result: data };
}
