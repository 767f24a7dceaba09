import { createSyncClient, type SyncClient } from "@/sync/sync-client";

import { FakeFileStorage } from "../../fakes/file-storage";
import { ManualClock } from "../../fakes/manual-clock";
import { MemorySecureStorage } from "../../fakes/memory-secure-storage";
import { MemoryStorage } from "../../fakes/memory-storage";
import type { DeviceImage } from "../setup/baseline";
import {
  type NetworkFault,
  REPEATING_FAULT_KINDS,
  ROUTE_PATTERNS,
  type StorageFault,
} from "./faults";
import type { History } from "./history";
import { createProcessAdapters } from "./process-adapters";

/** A phone: its storage outlives the app's process, which runs the real sync client. */
export class Device {
  readonly storage: MemoryStorage;
  readonly secureStorage = new MemorySecureStorage();
  readonly files = new FakeFileStorage();
  readonly clock = new ManualClock();
  client!: SyncClient;
  killController = new AbortController();
  isOffline = false;
  /** The user waits for the result of an action and starts no other. */
  isBusy = false;
  /** A sign-out or a wipe was requested, so the device may delete its outbox. */
  mayDeleteData = false;
  undoableItemIds: string[] = [];
  storageFault: StorageFault | null = null;
  networkFault: NetworkFault | null = null;

  constructor(
    readonly history: History,
    readonly image: DeviceImage,
  ) {
    this.storage = new MemoryStorage(image.storageEntries);
    for (const [key, value] of image.secureValues) this.secureStorage.values.set(key, value);
    for (const [path, bytes] of image.filesByPath) this.files.filesByPath.set(path, bytes);
    this.launchApp();
  }

  getState() {
    return this.client.store.getState();
  }

  /** The launch sync is delayed, so that the oracle first sees what storage alone yields. */
  killApp() {
    if (this.killController.signal.aborted) return;
    this.killController.abort();
    this.history.scheduler.scheduleTask(() => {
      const client = this.launchApp();
      this.history.scheduler.scheduleTask(() => void client.requestSync("foreground"), 1);
    });
  }

  takeStorageFault(isWrite: boolean) {
    const fault = this.storageFault;
    if (!fault || (!isWrite && fault.kind !== "slowStorage")) return null;
    this.storageFault = fault.skipCount > 0 ? { ...fault, skipCount: fault.skipCount - 1 } : null;
    if (fault.skipCount > 0) return null;
    this.history.recordEvent(`fault ${fault.kind}`, this);
    return fault;
  }

  takeNetworkFault(route: string) {
    const fault = this.networkFault;
    if (!fault || !ROUTE_PATTERNS[fault.route].test(route)) return null;
    const isRepeated = REPEATING_FAULT_KINDS.includes(fault.kind) && fault.requestCount > 1;
    this.networkFault = isRepeated ? { ...fault, requestCount: fault.requestCount - 1 } : null;
    this.history.recordEvent(`fault ${fault.kind}`, this, route);
    return fault;
  }

  private launchApp() {
    this.killController = new AbortController();
    this.isBusy = false;
    this.undoableItemIds = [];
    const client = createSyncClient(createProcessAdapters(this, this.killController.signal));
    client.store.subscribe(() =>
      this.history.actionLog.observeItems(client.store.getState().outbox),
    );
    void client.load();
    this.client = client;
    return client;
  }
}
