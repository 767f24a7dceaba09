import { createDownloader, type DownloadOutcome } from "./downloader";
import { evictFiles, removePartialFiles } from "./evict-files";
import type { FileContext } from "./file-context";
import { cacheLimitBytesValue } from "./file-settings";
import { type DownloadFailure, filesSlice } from "./files-slice";
import { isPrefetchAllowed, planPrefetch } from "./plan-prefetch";
import { listOfflineFiles } from "./retention";
import type { VersionFile } from "./version-files";

const RETRY_DELAY_MS = 30_000;

export type DownloadScheduler = {
  /** Downloads now, on any network, and again after each pull while it is interrupted. */
  requestFiles: (files: readonly VersionFile[]) => Promise<DownloadOutcome>;
  cancelFiles: (files: readonly VersionFile[]) => Promise<void>;
  /** Resumes requested files, then downloads the planned ones, one at a time. */
  prefetchFiles: () => Promise<void>;
  stopDownloads: () => Promise<void>;
};

export function createDownloadScheduler(
  context: FileContext,
  requestSync: () => void,
): DownloadScheduler {
  const { adapters, store, storedValues } = context;
  const downloader = createDownloader(context);
  const requestedFiles = new Map<string, VersionFile>();
  let stopController = new AbortController();
  let prefetching = Promise.resolve();
  let cancelRetry: (() => void) | undefined;

  async function downloadFile(file: VersionFile): Promise<DownloadOutcome> {
    const hash = file.hashSha256;
    const canContinue = async (): Promise<boolean> =>
      (await isPrefetchAllowed(context)) || requestedFiles.has(hash);
    const outcome = await downloader.downloadFile(file, canContinue);
    if (outcome === "interrupted") {
      cancelRetry?.();
      cancelRetry = adapters.clock.startTimer(requestSync, RETRY_DELAY_MS);
    } else {
      requestedFiles.delete(hash);
    }
    return outcome;
  }

  function getFailure({ hashSha256 }: VersionFile): DownloadFailure | null {
    return store.getState().files.downloadsByHash[hashSha256]?.failure ?? null;
  }

  function applyCacheLimit(): Promise<void> {
    return evictFiles(context, storedValues.getValue(cacheLimitBytesValue));
  }

  async function runPrefetch(signal: AbortSignal): Promise<void> {
    const { pinned } = listOfflineFiles(store.getState());
    const resumedFiles = new Set([...requestedFiles.values(), ...pinned]);
    const files = [...resumedFiles, ...planPrefetch(context)];
    // A file that keeps failing goes last, so that it cannot hold back the others.
    files.sort((first, second) => Number(!!getFailure(first)) - Number(!!getFailure(second)));
    for (const file of files) {
      if (signal.aborted) return;
      // These failures would repeat at every sync, so only the user retries them.
      const failure = getFailure(file);
      if (failure === "hashMismatch" || failure === "unavailable") continue;
      if (resumedFiles.has(file)) requestedFiles.set(file.hashSha256, file);
      const outcome = await downloadFile(file);
      if (outcome === "stored") await applyCacheLimit();
      // The next file would meet the same broken connection or full disk.
      if (outcome === "interrupted" || outcome === "diskFull") break;
    }
    const plannedHashes = new Set(files.map(({ hashSha256 }) => hashSha256));
    await removePartialFiles(
      context,
      (hash) => plannedHashes.has(hash) || requestedFiles.has(hash),
    );
    await applyCacheLimit();
  }

  return {
    async requestFiles(files) {
      for (const file of files) requestedFiles.set(file.hashSha256, file);
      const outcomes = await Promise.all(files.map(downloadFile));
      await applyCacheLimit();
      return outcomes.find((outcome) => outcome !== "stored") ?? "stored";
    },
    async cancelFiles(files) {
      const hashes = files.map(({ hashSha256 }) => hashSha256);
      for (const hash of hashes) requestedFiles.delete(hash);
      await downloader.abortDownloads(hashes);
      for (const hash of hashes) store.dispatch(filesSlice.actions.removeDownload(hash));
    },
    prefetchFiles() {
      const { signal } = stopController;
      prefetching = prefetching
        .then(() => runPrefetch(signal))
        .catch((error: unknown) => adapters.crashReporter.reportError(error));
      return prefetching;
    },
    async stopDownloads() {
      stopController.abort();
      requestedFiles.clear();
      await Promise.all([downloader.abortDownloads(), prefetching]);
      cancelRetry?.();
      stopController = new AbortController();
    },
  };
}
