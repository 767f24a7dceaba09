import type { ZodType } from "zod";

import { GatewayError } from "@/api/gateway-error";
import { type GatewayRequest, sendRequest } from "@/api/gateway-request";

import type { RunOutcome } from "./engine/run-sync";
import { createSyncScheduler, type SyncTrigger } from "./engine/sync-scheduler";
import { createFileCache, type FileCache } from "./files/file-cache";
import { createListenerSet, type ListenerSet } from "./listener-set";
import { loadStoredState } from "./load-stored-state";
import { createOutbox, type Outbox } from "./outbox/outbox";
import { createReplica } from "./replica/replica";
import { createSerialQueue } from "./serial-queue";
import { selectAccount } from "./session/account-slice";
import type { Credentials } from "./session/create-session";
import {
  isSessionError,
  readConnection,
  type SessionConnection,
} from "./session/gateway-connection";
import { createSessionControl } from "./session/session";
import { createSyncStore, type SyncStore } from "./store";
import { createStoredValues, type StoredValues } from "./stored-values/stored-values";
import type { SyncAdapters } from "./sync-context";

/** The app's data layer. The screens and the background task share one instance. */
export type SyncClient = {
  store: SyncStore;
  outbox: Outbox;
  files: FileCache;
  storedValues: StoredValues;
  /** Loads the stored state once; a call after `loadPhase` "failed" tries again. Never rejects. */
  load: () => Promise<void>;
  /** Resolves when the sync has ended, with null when none ran. Never rejects. */
  requestSync: (trigger: SyncTrigger) => Promise<RunOutcome | null>;
  /** Resolves once the account is stored and its sync has started. Rejects with `GatewayError`. */
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
  /** Ends the current sync, downloads and timers, and keeps the data. The next trigger starts again. */
  stopSync: () => Promise<void>;
  /** A direct request in the user's session. Rejects with `GatewayError`. */
  callGateway: <Body>(responseSchema: ZodType<Body>, request: GatewayRequest) => Promise<Body>;
  readConnection: () => Promise<SessionConnection>;
  /** The listener runs after each completed pull; sync does not wait for it. */
  onPullComplete: ListenerSet["addListener"];
  /** Sign-out and a wipe await the listener before they delete the user's data. */
  onSignOut: ListenerSet["addListener"];
};

export function createSyncClient(adapters: SyncAdapters): SyncClient {
  const store = createSyncStore();
  const baseContext = { adapters, store, writeQueue: createSerialQueue() };
  const storedValues = createStoredValues(baseContext);
  const context = { ...baseContext, storedValues, replica: createReplica(baseContext) };
  const pullListeners = createListenerSet(adapters.crashReporter);
  const signOutListeners = createListenerSet(adapters.crashReporter);
  let loading: Promise<boolean> | null = null;

  const outbox = createOutbox(context, () => void requestSync("outboxChange"));
  const files = createFileCache(context, { outbox, requestSync: () => void requestSync("timer") });
  pullListeners.addListener(files.handlePullComplete);
  signOutListeners.addListener(files.handleSignOut);

  const scheduler = createSyncScheduler(context, {
    onPullComplete: () => void pullListeners.notifyListeners(),
    onTimer: () => void requestSync("timer"),
  });

  const session = createSessionControl(context, storedValues, (deleteData) =>
    scheduler.runWhileStopped(async () => {
      await ensureLoaded();
      await signOutListeners.notifyListeners();
      await deleteData().finally(() => {
        if (selectAccount(store.getState()) === null) context.replica.clearSnapshot();
      });
    }),
  );

  async function loadState(): Promise<boolean> {
    // Without the outbox, eviction could not tell which stored files are unsent.
    if (!(await loadStoredState(context))) return false;
    await files.loadFiles().catch((error: unknown) => adapters.crashReporter.reportError(error));
    return true;
  }

  async function ensureLoaded(): Promise<boolean> {
    const isLoaded = await (loading ??= loadState());
    if (!isLoaded) loading = null;
    return isLoaded;
  }

  async function requestSync(trigger: SyncTrigger): Promise<RunOutcome | null> {
    const outcome = (await ensureLoaded()) ? await scheduler.requestSync(trigger) : null;
    if (outcome === "deviceWiped")
      await session
        .wipeDevice()
        .catch((error: unknown) => adapters.crashReporter.reportError(error));
    return outcome;
  }

  return {
    store,
    storedValues,
    outbox,
    files,
    async load() {
      await ensureLoaded();
    },
    requestSync,
    async signIn(credentials) {
      // Signing in over an unreadable account would delete that account's outbox.
      if (!(await ensureLoaded())) throw new Error("signIn requires readable storage");
      await session.signIn(credentials);
      void requestSync("manual");
    },
    signOut: session.signOut,
    stopSync: () => scheduler.runWhileStopped(files.stopDownloads),
    async callGateway(responseSchema, request) {
      try {
        return await sendRequest(await readConnection(context), responseSchema, request);
      } catch (error) {
        // The sync run is the one path that records an expired session or performs a wipe.
        if (error instanceof GatewayError && isSessionError(error)) void requestSync("timer");
        throw error;
      }
    },
    readConnection: () => readConnection(context),
    onPullComplete: pullListeners.addListener,
    onSignOut: signOutListeners.addListener,
  };
}
