import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const accountSchema = z.object({
  /** The employee's id. */
  id: z.string(),
  serverUrl: z.string(),
  login: z.string(),
  displayName: z.string(),
  department: z.string(),
  deviceId: z.string(),
  backendVersion: z.string(),
  hasProviderLicence: z.boolean(),
  isAppLockRequired: z.boolean(),
  /** Null until the initial sync has stored its last page. */
  lastSyncAt: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

/** Every slice that holds the user's data returns to its initial state on this action. */
export const clearUserData = createAction("account/clearUserData");

export const accountSlice = createSlice({
  name: "account",
  initialState: (): Account | null => null,
  reducers: { setAccount: (_account, { payload }: PayloadAction<Account>) => payload },
  extraReducers: (builder) => void builder.addCase(clearUserData, () => null),
});

export function selectAccount(state: { account: Account | null }): Account | null {
  return state.account;
}
