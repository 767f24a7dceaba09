import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { clearUserData } from "../session/account-slice";

export type SyncStatus = {
  /** At `inboxReady` the account, settings, outbox and most urgent assignments are loaded. */
  loadPhase: "loading" | "inboxReady" | "loaded" | "failed";
  isSyncing: boolean;
  connection: "unknown" | "online" | "offline";
  /** Why the last run did not finish, apart from being offline. */
  problem: "sessionExpired" | "unsupportedVersion" | "gatewayFailure" | "deviceFailure" | null;
  /** The downloaded share of a pull with several pages, from 0 to 1. */
  downloadProgress: number | null;
};

const INITIAL_STATUS: SyncStatus = {
  loadPhase: "loading",
  isSyncing: false,
  connection: "unknown",
  problem: null,
  downloadProgress: null,
};

export const syncStatusSlice = createSlice({
  name: "syncStatus",
  initialState: INITIAL_STATUS,
  reducers: {
    updateSyncStatus: (status, { payload }: PayloadAction<Partial<SyncStatus>>) =>
      void Object.assign(status, payload),
  },
  extraReducers: (builder) =>
    void builder.addCase(clearUserData, ({ loadPhase }) => ({ ...INITIAL_STATUS, loadPhase })),
});

export function selectSyncStatus(state: { syncStatus: SyncStatus }): SyncStatus {
  return state.syncStatus;
}

export function selectIsReplicaLoaded(state: { syncStatus: SyncStatus }): boolean {
  return state.syncStatus.loadPhase === "loaded";
}
