import type { EngineContext } from "./engine/pull-changes";
import { syncStatusSlice } from "./engine/sync-status-slice";
import { loadOutbox } from "./outbox/outbox-storage";
import { selectAccount } from "./session/account-slice";
import { deleteUserData, loadAccount } from "./session/account-storage";
import { loadStoredValues } from "./stored-values/stored-values";

const { updateSyncStatus } = syncStatusSlice.actions;

/** Loads what Inbox needs first, then the other tables. Returns false when storage is unreadable. */
export async function loadStoredState(context: EngineContext): Promise<boolean> {
  const { adapters, store, replica } = context;
  const reportError = (error: unknown): void => adapters.crashReporter.reportError(error);
  try {
    const [storageKeys] = await Promise.all([adapters.storage.listKeys(), loadAccount(context)]);
    await loadStoredValues(context, storageKeys);
    if (selectAccount(store.getState()) === null) {
      // Sign-in repeats the deletion, so a failure here need not block the Connect screen.
      await deleteUserData(context).catch(reportError);
    } else {
      await Promise.all([loadOutbox(context, storageKeys), replica.loadInbox()]);
      store.dispatch(updateSyncStatus({ loadPhase: "inboxReady" }));
      await replica.loadAllTables();
    }
    store.dispatch(updateSyncStatus({ loadPhase: "loaded" }));
    return true;
  } catch (error) {
    reportError(error);
    store.dispatch(updateSyncStatus({ loadPhase: "failed" }));
    return false;
  }
}
