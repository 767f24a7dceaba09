import type { NewVersion } from "@/api/generated/types.gen";

import type { Outbox } from "../outbox/outbox";
import { createSerialQueue } from "../serial-queue";
import type { LocalDocument, LocalVersion } from "../views/local-rows";
import { CONTENT_DIRECTORY } from "./content-path";
import { createDownloadScheduler } from "./download-scheduler";
import type { DownloadOutcome } from "./downloader";
import { evictFiles } from "./evict-files";
import { type FileContext, PARTIAL_DIRECTORY, TEMPORARY_DIRECTORY } from "./file-context";
import { leaseFiles, recordFileAccess, releaseQueuedImports } from "./file-leases";
import { cacheLimitBytesValue, pinnedVersionsValue } from "./file-settings";
import { filesSlice } from "./files-slice";
import { type FileSource, importFile } from "./import-file";
import { buildOpenMark, isOpenMarkDue } from "./open-marks";
import { listPinnedDocuments } from "./retention";
import { listVersionFiles, type VersionFile } from "./version-files";

export type FileCache = {
  /** Stores the file for an outbox item. Rejects with `FileTooLargeError` or `DiskFullError`. */
  importFile: (source: FileSource) => Promise<NewVersion>;
  /** For reading now. Progress and failures are in the store. */
  downloadVersion: (version: LocalVersion) => Promise<DownloadOutcome>;
  /** For files that are not versions, such as signatures. */
  downloadFiles: (files: readonly VersionFile[]) => Promise<DownloadOutcome>;
  /** "Download for offline": survives a restart, and follows the document's later versions. */
  pinVersion: (document: LocalDocument, version: LocalVersion) => Promise<DownloadOutcome>;
  cancelDownload: (version: LocalVersion) => Promise<void>;
  /** Marks the version as opened and keeps it stored until the returned function is called. */
  leaseVersion: (version: LocalVersion) => () => void;
  /** Runs after each pull by itself; await it to know that it has ended. Never rejects. */
  prefetchFiles: () => Promise<void>;
  setCacheLimit: (limitBytes: number) => Promise<void>;
  /** Removes every file except favourites and unsent ones. */
  clearCache: () => Promise<void>;
};

type FileCacheLifecycle = {
  loadFiles: () => Promise<void>;
  handlePullComplete: () => Promise<void>;
  handleSignOut: () => Promise<void>;
  stopDownloads: () => Promise<void>;
};

export function createFileCache(
  baseContext: Omit<FileContext, "contentQueue" | "leases">,
  { outbox, requestSync }: { outbox: Outbox; requestSync: () => void },
): FileCache & FileCacheLifecycle {
  const context: FileContext = {
    ...baseContext,
    contentQueue: createSerialQueue(),
    leases: new Set(),
  };
  const { adapters, store, storedValues } = context;
  const scheduler = createDownloadScheduler(context, requestSync);
  /** One mark a launch, so that a mark which the gateway refuses cannot cause a sync loop. */
  const markedDocumentIds = new Set<string>();
  store.subscribe(() => releaseQueuedImports(context));

  async function renewOpenMarks(documents: readonly LocalDocument[]): Promise<void> {
    const nowMs = adapters.clock.getTimeMs();
    const dueDocuments = documents.filter(
      (document) => isOpenMarkDue(document, nowMs) && !markedDocumentIds.has(document.id),
    );
    if (dueDocuments.length === 0) return;
    for (const { id } of dueDocuments) markedDocumentIds.add(id);
    await outbox.enqueueActions(dueDocuments.map((document) => buildOpenMark(document, nowMs)));
  }

  const listHashes = (version: LocalVersion): string[] =>
    listVersionFiles(version).map(({ hashSha256 }) => hashSha256);

  return {
    async importFile(source) {
      const version = await importFile(context, source);
      recordFileAccess(context, [version.hashSha256]);
      return version;
    },
    downloadVersion: (version) => scheduler.requestFiles(listVersionFiles(version)),
    downloadFiles: scheduler.requestFiles,
    async pinVersion(document, version) {
      const pins = storedValues.getValue(pinnedVersionsValue);
      await storedValues.setValue(pinnedVersionsValue, { ...pins, [version.id]: document.id });
      await renewOpenMarks([document]);
      const releaseVersion = leaseFiles(context, listHashes(version));
      return scheduler.requestFiles(listVersionFiles(version)).finally(releaseVersion);
    },
    async cancelDownload(version) {
      const { [version.id]: _documentId, ...pins } = storedValues.getValue(pinnedVersionsValue);
      await storedValues.setValue(pinnedVersionsValue, pins);
      await scheduler.cancelFiles(listVersionFiles(version));
    },
    leaseVersion: (version) => leaseFiles(context, listHashes(version)),
    prefetchFiles: scheduler.prefetchFiles,
    async setCacheLimit(limitBytes) {
      await storedValues.setValue(cacheLimitBytesValue, limitBytes);
      await evictFiles(context, limitBytes);
    },
    async clearCache() {
      await scheduler.stopDownloads();
      await adapters.files.removeDirectory(PARTIAL_DIRECTORY);
      await evictFiles(context, 0);
    },
    async loadFiles() {
      await adapters.files.removeDirectory(TEMPORARY_DIRECTORY);
      const entries = await adapters.files.listFiles(CONTENT_DIRECTORY);
      const sizes = entries.map(({ name, sizeBytes }) => [name, sizeBytes] as const);
      store.dispatch(filesSlice.actions.addFiles(Object.fromEntries(sizes)));
    },
    async handlePullComplete() {
      void scheduler.prefetchFiles();
      await renewOpenMarks(listPinnedDocuments(store.getState()));
    },
    async handleSignOut() {
      await scheduler.stopDownloads();
      context.leases.clear();
      markedDocumentIds.clear();
    },
    stopDownloads: scheduler.stopDownloads,
  };
}
