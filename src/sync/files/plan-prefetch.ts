import { selectSyncStatus } from "../engine/sync-status-slice";
import { selectPendingCount } from "../outbox/outbox-selectors";
import type { FileContext } from "./file-context";
import { cacheLimitBytesValue, isPrefetchWifiOnlyValue } from "./file-settings";
import { selectFileSizes } from "./files-slice";
import { getPreferredHashes, getProtectedHashes, listOfflineFiles } from "./retention";
import type { VersionFile } from "./version-files";

/** The missing files that the device should hold without the user asking, most urgent first. */
export function planPrefetch(context: FileContext): VersionFile[] {
  const state = context.store.getState();
  const sizesByHash = selectFileSizes(state);
  const { related, favourite } = listOfflineFiles(state);
  const retainedHashes = new Set([...getProtectedHashes(context), ...getPreferredHashes(state)]);
  let freeBytes = context.storedValues.getValue(cacheLimitBytesValue);
  for (const hash of retainedHashes) freeBytes -= sizesByHash[hash] ?? 0;

  const plannedFiles = new Map<string, VersionFile>();
  const favouriteHashes = new Set(favourite.map(({ hashSha256 }) => hashSha256));
  for (const file of [...related, ...favourite]) {
    const hash = file.hashSha256;
    if (hash in sizesByHash || plannedFiles.has(hash)) continue;
    // A file past the limit would be evicted and downloaded again at every sync.
    if (file.sizeBytes > freeBytes && !favouriteHashes.has(hash)) continue;
    freeBytes -= file.sizeBytes;
    plannedFiles.set(hash, file);
  }
  return [...plannedFiles.values()];
}

/** Prefetch leaves the connection to the outbox, and obeys the Wi-Fi preference. */
export async function isPrefetchAllowed(context: FileContext): Promise<boolean> {
  const state = context.store.getState();
  if (selectSyncStatus(state).isSyncing && selectPendingCount(state) > 0) return false;
  const isWifiOnly = context.storedValues.getValue(isPrefetchWifiOnlyValue);
  return !isWifiOnly || context.adapters.network.isOnWifi();
}
