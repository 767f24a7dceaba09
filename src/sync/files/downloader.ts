import { GatewayError } from "@/api/gateway-error";
import { DiskFullError } from "@/platform/file-storage";

import type { FileContext } from "./file-context";
import { type DownloadFailure, filesSlice, selectIsFileStored } from "./files-slice";
import { transferFile, type TransferControl } from "./transfer-file";
import type { VersionFile } from "./version-files";

const { setDownload, removeDownload } = filesSlice.actions;

export type DownloadOutcome = "stored" | "paused" | DownloadFailure;

type ActiveDownload = { controller: AbortController; outcome: Promise<DownloadOutcome> };

export type Downloader = {
  /** Joins a running download of the same file. Never rejects. */
  downloadFile: (
    file: VersionFile,
    canContinue: TransferControl["canContinue"],
  ) => Promise<DownloadOutcome>;
  /** Resolves when the downloads have ended. Without `hashes`, it ends all of them. */
  abortDownloads: (hashes?: readonly string[]) => Promise<void>;
};

export function createDownloader(context: FileContext): Downloader {
  const { adapters, store } = context;
  const activeDownloads = new Map<string, ActiveDownload>();

  function getFailure(error: unknown): DownloadFailure {
    if (error instanceof DiskFullError) return "diskFull";
    if (!(error instanceof GatewayError)) adapters.crashReporter.reportError(error);
    else if (error.status === 403 || error.status === 404) return "unavailable";
    return "interrupted";
  }

  async function runDownload(
    { storageKey, hashSha256: hash, sizeBytes }: VersionFile,
    { signal, canContinue }: Omit<TransferControl, "onProgress">,
  ): Promise<DownloadOutcome> {
    let receivedBytes = 0;
    let isRunning = true;
    function onProgress(byteCount: number): void {
      receivedBytes = byteCount;
      // axios may deliver a throttled progress event after the request has failed.
      if (isRunning) store.dispatch(setDownload({ hash, receivedBytes, failure: null }));
    }
    const control = { signal, canContinue, onProgress };
    const outcome = await (storageKey === null
      ? Promise.resolve("unavailable" as const)
      : transferFile(context, { storageKey, hashSha256: hash, sizeBytes }, control).catch(
          (error: unknown) => (signal.aborted ? "paused" : getFailure(error)),
        ));
    isRunning = false;
    activeDownloads.delete(hash);
    if (outcome === "stored" || outcome === "paused") store.dispatch(removeDownload(hash));
    else store.dispatch(setDownload({ hash, receivedBytes, failure: outcome }));
    return outcome;
  }

  return {
    async downloadFile(file, canContinue) {
      if (selectIsFileStored(store.getState(), file.hashSha256)) return "stored";
      const activeDownload = activeDownloads.get(file.hashSha256);
      if (activeDownload) return activeDownload.outcome;
      const controller = new AbortController();
      const outcome = runDownload(file, { signal: controller.signal, canContinue });
      activeDownloads.set(file.hashSha256, { controller, outcome });
      return outcome;
    },
    async abortDownloads(hashes = [...activeDownloads.keys()]) {
      const downloads = hashes.flatMap((hash) => activeDownloads.get(hash) ?? []);
      for (const { controller } of downloads) controller.abort();
      await Promise.all(downloads.map(({ outcome }) => outcome));
    },
  };
}
