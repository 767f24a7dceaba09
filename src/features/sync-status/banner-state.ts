import type { SyncStatus } from "@/sync/engine/sync-status-slice";

export type BannerState =
  | { kind: NonNullable<SyncStatus["problem"]> | "serverRestored" }
  | { kind: "offline" | "pending" | "failed"; count: number };

type BannerInput = Pick<SyncStatus, "connection" | "problem"> & {
  pendingCount: number;
  failedCount: number;
  /** True when a change waits out a back-off delay. */
  hasDelayedItem: boolean;
  isServerRestored: boolean;
};

/** The banners to show: the state of the connection, then anything that needs the user. */
export function listBannerStates(input: BannerInput): BannerState[] {
  const states: BannerState[] = [];
  if (input.problem !== null) states.push({ kind: input.problem });
  else if (input.connection === "offline")
    states.push({ kind: "offline", count: input.pendingCount });
  // Online, a change leaves within seconds, and a banner for it would shift the list twice.
  else if (input.hasDelayedItem) states.push({ kind: "pending", count: input.pendingCount });

  if (input.failedCount > 0) states.push({ kind: "failed", count: input.failedCount });
  if (input.isServerRestored) states.push({ kind: "serverRestored" });
  return states;
}
