import { SECURE_KEYS } from "@/platform/secure-storage";

import { ACCOUNT_KEY, filterKeys, USER_PREFIX } from "../storage-keys";
import type { SyncContext } from "../sync-context";
import { type Account, accountSchema, accountSlice, clearUserData } from "./account-slice";

export async function loadAccount({ adapters, store }: SyncContext): Promise<void> {
  const [json] = await adapters.storage.readValues([ACCOUNT_KEY]);
  if (json) store.dispatch(accountSlice.actions.setAccount(accountSchema.parse(JSON.parse(json))));
}

export function saveAccount(
  { adapters, store, writeQueue }: SyncContext,
  account: Account,
): Promise<void> {
  return writeQueue.runTask(async () => {
    await adapters.storage.writeEntries([[ACCOUNT_KEY, JSON.stringify(account)]]);
    store.dispatch(accountSlice.actions.setAccount(account));
  });
}

/**
 * Removing the account key commits the sign-out. Start-up and sign-in call this again when they
 * find no account, which completes an interrupted deletion and drops a token that survived a
 * reinstall.
 */
export function deleteUserData({ adapters, store, writeQueue }: SyncContext): Promise<void> {
  const { storage, secureStorage, files } = adapters;
  return writeQueue.runTask(async () => {
    await storage.removeKeys([ACCOUNT_KEY]);
    store.dispatch(clearUserData());
    const userKeys = filterKeys(await storage.listKeys(), USER_PREFIX);
    if (userKeys.length > 0) await storage.removeKeys(userKeys);
    await files.removeAllFiles();
    await Promise.all(SECURE_KEYS.map((key) => secureStorage.removeValue(key)));
  });
}
