import type { SerialQueue } from "../serial-queue";
import type { StoredValues } from "../stored-values/stored-values";
import type { SyncContext } from "../sync-context";

export const PARTIAL_DIRECTORY = "partial";
/** Emptied at start-up. */
export const TEMPORARY_DIRECTORY = "temporary";

export type FileContext = SyncContext & {
  storedValues: StoredValues;
  /** Orders additions to the content directory and removals from it. */
  contentQueue: SerialQueue;
  /** Files that a screen shows, or that were imported and are not in the outbox yet. */
  leases: Set<FileLease>;
};

export type FileLease = { hashSha256: string; isImport: boolean };
