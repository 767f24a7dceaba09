import { z } from "zod";

import { useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import { defineStoredValue } from "@/sync/stored-values/definitions";

export const appLockValue = defineStoredValue({
  key: "appLock",
  scope: "device",
  schema: z.boolean(),
  defaultValue: false,
});

export type LockPolicy = "off" | "chosen" | "required";

export function useLockPolicy(): LockPolicy {
  return useAppSelector((state) => {
    const account = selectAccount(state);
    if (account === null) return "off";
    if (account.isAppLockRequired) return "required";
    return appLockValue.selectValue(state) ? "chosen" : "off";
  });
}
