import { combineReducers, configureStore, type Store, Tuple } from "@reduxjs/toolkit";

import { syncStatusSlice } from "./engine/sync-status-slice";
import { filesSlice } from "./files/files-slice";
import { outboxSlice } from "./outbox/outbox-slice";
import { reduceReplica } from "./replica/replica-slice";
import { accountSlice } from "./session/account-slice";
import { storedValuesSlice } from "./stored-values/stored-values-slice";

const reduceRootState = combineReducers({
  account: accountSlice.reducer,
  files: filesSlice.reducer,
  outbox: outboxSlice.reducer,
  replica: reduceReplica,
  storedValues: storedValuesSlice.reducer,
  syncStatus: syncStatusSlice.reducer,
});

export type RootState = ReturnType<typeof reduceRootState>;
export type SyncStore = Store<RootState>;

export function createSyncStore(): SyncStore {
  // The default middleware walks the whole replica on every action and rejects its Maps.
  return configureStore({
    reducer: reduceRootState,
    middleware: () => new Tuple(),
    devTools: false,
  });
}
