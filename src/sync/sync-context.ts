import type { Adapters } from "@/platform/adapters";

import type { SerialQueue } from "./serial-queue";
import type { SyncStore } from "./store";

export type SyncAdapters = Pick<
  Adapters,
  | "storage"
  | "secureStorage"
  | "files"
  | "random"
  | "clock"
  | "network"
  | "deviceInfo"
  | "crashReporter"
>;

export type SyncContext = {
  adapters: SyncAdapters;
  store: SyncStore;
  /** Orders the writes of the outbox, the account and stored values, and their deletion. */
  writeQueue: SerialQueue;
};
