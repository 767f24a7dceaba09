import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { hasErrorCode } from "@/api/gateway-error";
import { getDocument } from "@/api/generated/sdk.gen";
import { zDocument } from "@/api/generated/zod.gen";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments } from "@/sync/views/row-selectors";

export type DocumentLookup =
  | { status: "found"; document: LocalDocument }
  | { status: "loading" | "notFound" }
  | { status: "failed"; error: Error; retry: () => void };

/** The cached card, or else the gateway's. A failed request is repeated after the next pull. */
export function useDocument(id: string): DocumentLookup {
  const client = useSyncClient();
  const cachedDocument = useAppSelector((state) => selectDocuments(state).get(id));
  const isReplicaLoaded = useAppSelector(selectIsReplicaLoaded);
  const isCached = cachedDocument !== undefined;
  const { data, error, refetch } = useQuery({
    // With isCached in the key, an old answer cannot stand in for a row that a pull has removed.
    queryKey: ["document", id, isCached],
    queryFn: () =>
      client.callGateway(zDocument, (options) => getDocument({ ...options, path: { id } })),
    enabled: isReplicaLoaded && !isCached,
    gcTime: 0,
  });

  useEffect(
    () => (error ? client.onPullComplete(() => void refetch()) : undefined),
    [client, error, refetch],
  );

  const document = cachedDocument ?? data;
  if (document) return document.deleted ? { status: "notFound" } : { status: "found", document };
  if (error === null) return { status: "loading" };
  if (hasErrorCode(error, "not_found") || hasErrorCode(error, "invalid_request"))
    return { status: "notFound" };
  return { status: "failed", error, retry: () => void refetch() };
}
