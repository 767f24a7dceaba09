import { getContentPath } from "./content-path";
import { type FileContext, PARTIAL_DIRECTORY } from "./file-context";
import { selectCacheSizeBytes } from "./file-selectors";
import { openedHashesValue, pinnedVersionsValue } from "./file-settings";
import { filesSlice, selectFileSizes } from "./files-slice";
import { getPreferredHashes, getProtectedHashes, listPinnedDocuments } from "./retention";
import { listVersionFiles } from "./version-files";

/** Viewed files first, then preferred ones; the least recently opened first within each. */
function listEvictionOrder({ store, storedValues }: FileContext): string[] {
  const preferredHashes = getPreferredHashes(store.getState());
  const openedHashes = storedValues.getValue(openedHashesValue);
  const openIndexes = new Map(openedHashes.map((hash, index) => [hash, index]));
  return Object.keys(selectFileSizes(store.getState())).sort(
    (first, second) =>
      Number(preferredHashes.has(first)) - Number(preferredHashes.has(second)) ||
      (openIndexes.get(first) ?? -1) - (openIndexes.get(second) ?? -1),
  );
}

/** A pin without its file would make the next sync download the file again. */
async function unpinVersions(context: FileContext, removedHashes: Set<string>): Promise<void> {
  const removedVersions = listPinnedDocuments(context.store.getState())
    .flatMap(({ versions }) => versions)
    .filter((version) =>
      listVersionFiles(version).some((file) => removedHashes.has(file.hashSha256)),
    );
  if (removedVersions.length === 0) return;
  const pinnedVersions = { ...context.storedValues.getValue(pinnedVersionsValue) };
  for (const { id } of removedVersions) delete pinnedVersions[id];
  await context.storedValues.setValue(pinnedVersionsValue, pinnedVersions);
}

/** Removes unprotected files until the cache is no larger than `limitBytes`. Cards stay. */
export function evictFiles(context: FileContext, limitBytes: number): Promise<void> {
  const { adapters, store, contentQueue } = context;
  return contentQueue.runTask(async () => {
    let excessBytes = selectCacheSizeBytes(store.getState()) - limitBytes;
    if (excessBytes <= 0) return;
    const sizesByHash = selectFileSizes(store.getState());
    const protectedHashes = getProtectedHashes(context);
    const removedHashes = new Set<string>();
    for (const hash of listEvictionOrder(context)) {
      if (excessBytes <= 0) break;
      if (protectedHashes.has(hash)) continue;
      removedHashes.add(hash);
      excessBytes -= sizesByHash[hash] ?? 0;
    }
    // The store changes before the first await, so no screen can open a file that is being removed.
    store.dispatch(filesSlice.actions.removeFiles([...removedHashes]));
    for (const hash of removedHashes) await adapters.files.removeFile(getContentPath(hash));
    await unpinVersions(context, removedHashes);
  });
}

/** Frees the parts of downloads that were cancelled or that nothing will resume. */
export async function removePartialFiles(
  { adapters: { files } }: FileContext,
  isNeeded: (hashSha256: string) => boolean,
): Promise<void> {
  for (const { name } of await files.listFiles(PARTIAL_DIRECTORY)) {
    if (!isNeeded(name)) await files.removeFile(`${PARTIAL_DIRECTORY}/${name}`);
  }
}
