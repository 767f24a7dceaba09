import type { Adapters } from "@/platform/adapters";

import type { SerialQueue } from "./serial-queue";
import type { SyncStore } from "./store";

export type SyncContext = {
  adapters: Adapters;
  store: SyncStore;
  /** Orders the writes of the outbox, the account and stored values, and their deletion. */
  writeQueue: SerialQueue;
};
