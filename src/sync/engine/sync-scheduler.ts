import { selectOutboxItems } from "../outbox/outbox-slice";
import { selectAccount } from "../session/account-slice";
import { findNextItem } from "./find-next-item";
import type { EngineContext } from "./pull-changes";
import { type RunOutcome, runSync } from "./run-sync";
import { selectSyncStatus, type SyncStatus, syncStatusSlice } from "./sync-status-slice";

const { updateSyncStatus } = syncStatusSlice.actions;

/** A VPN that comes up or a gateway that restarts raises no network event, so the app polls. */
const POLL_AFTER_FAILURE_MS = 30_000;

/** `manual` is pull-to-refresh or Sync now. It and `reconnection` skip the back-off delay. */
export type SyncTrigger =
  | "manual"
  | "reconnection"
  | "foreground"
  | "background"
  | "push"
  | "outboxChange"
  | "timer";

export type SyncScheduler = {
  /** Resolves with the last outcome once no further run is requested; null when nothing ran. */
  requestSync: (trigger: SyncTrigger) => Promise<RunOutcome | null>;
  /** Aborts and awaits the current run, then runs `task` with every trigger ignored. */
  runWhileStopped: (task: () => Promise<void>) => Promise<void>;
};

type SchedulerListeners = { onPullComplete: () => void; onTimer: () => void };

export function createSyncScheduler(
  context: EngineContext,
  { onPullComplete, onTimer }: SchedulerListeners,
): SyncScheduler {
  const { adapters, store } = context;
  let activeRuns: Promise<RunOutcome | null> | null = null;
  let request: { skipsBackoff: boolean } | null = null;
  let abortController = new AbortController();
  let stoppingTaskCount = 0;
  let cancelTimer: (() => void) | undefined;

  function requestSync(trigger: SyncTrigger): Promise<RunOutcome | null> {
    const { signal } = abortController;
    if (signal.aborted || selectAccount(store.getState()) === null) return Promise.resolve(null);
    request = {
      skipsBackoff:
        Boolean(request?.skipsBackoff) || trigger === "manual" || trigger === "reconnection",
    };
    activeRuns ??= runWhileRequested(signal);
    return activeRuns;
  }

  async function runWhileRequested(signal: AbortSignal): Promise<RunOutcome | null> {
    cancelTimer?.();
    store.dispatch(updateSyncStatus({ isSyncing: true }));
    let outcome: RunOutcome | null = null;
    while (request !== null && !signal.aborted) {
      const { skipsBackoff } = request;
      request = null;
      outcome = await runSync(context, { signal, skipsBackoff });
      if (signal.aborted) break;
      store.dispatch(
        updateSyncStatus(getStatusChange(outcome, selectSyncStatus(store.getState()))),
      );
      if (outcome === "synced") onPullComplete();
      if (outcome === "deviceWiped") break;
    }
    activeRuns = null;
    store.dispatch(updateSyncStatus({ isSyncing: false, downloadProgress: null }));
    const delayMs = signal.aborted ? null : getNextRunDelayMs(outcome);
    if (delayMs !== null) cancelTimer = adapters.clock.startTimer(onTimer, delayMs);
    return outcome;
  }

  function getNextRunDelayMs(outcome: RunOutcome | null): number | null {
    if (outcome === "sessionExpired" || outcome === "deviceWiped") return null;
    const next = findNextItem(selectOutboxItems(store.getState()), adapters.clock.getTimeMs());
    if (outcome === "synced") return next?.delayMs ?? null;
    // An item that is due already has just been tried, so only a later one shortens the delay.
    return Math.min(next?.delayMs || POLL_AFTER_FAILURE_MS, POLL_AFTER_FAILURE_MS);
  }

  async function runWhileStopped(task: () => Promise<void>): Promise<void> {
    stoppingTaskCount += 1;
    abortController.abort();
    cancelTimer?.();
    try {
      await activeRuns;
      await task();
    } finally {
      request = null;
      stoppingTaskCount -= 1;
      if (stoppingTaskCount === 0) abortController = new AbortController();
    }
  }

  return { requestSync, runWhileStopped };
}

function getStatusChange(outcome: RunOutcome, { problem }: SyncStatus): Partial<SyncStatus> {
  switch (outcome) {
    case "synced":
    case "deviceWiped":
      return { connection: "online", problem: null };
    case "offline":
      return { connection: "offline", problem: problem === "sessionExpired" ? problem : null };
    case "deviceFailure":
      return { problem: outcome };
    default:
      return { connection: "online", problem: outcome };
  }
}
