import type { FileContext } from "./file-context";
import { openedHashesValue } from "./file-settings";
import { listUnsentHashes } from "./retention";

/** Older entries count as never opened, which is where eviction starts anyway. */
const MAX_OPENED_HASH_COUNT = 2000;

export function recordFileAccess(context: FileContext, hashes: readonly string[]): void {
  const { adapters, storedValues } = context;
  const otherHashes = storedValues
    .getValue(openedHashesValue)
    .filter((hash) => !hashes.includes(hash));
  storedValues
    .setValue(openedHashesValue, [...otherHashes, ...hashes].slice(-MAX_OPENED_HASH_COUNT))
    .catch((error: unknown) => adapters.crashReporter.reportError(error));
}

/** Protects the files from eviction until the returned function is called. */
export function leaseFiles(context: FileContext, hashes: readonly string[]): () => void {
  const leases = hashes.map((hashSha256) => ({ hashSha256, isImport: false }));
  for (const lease of leases) context.leases.add(lease);
  recordFileAccess(context, hashes);
  return () => {
    for (const lease of leases) context.leases.delete(lease);
  };
}

/** From the moment that an imported file is in the outbox, the outbox protects it. */
export function releaseQueuedImports({ store, leases }: FileContext): void {
  for (const lease of leases) {
    if (lease.isImport && listUnsentHashes(store.getState()).includes(lease.hashSha256)) {
      leases.delete(lease);
    }
  }
}
