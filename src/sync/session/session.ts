import { z } from "zod";

import { GatewayError, hasErrorCode } from "@/api/gateway-error";
import { sendRequest } from "@/api/gateway-request";
import { signOut } from "@/api/generated/sdk.gen";

import type { StoredValues } from "../stored-values/stored-values";
import type { SyncContext } from "../sync-context";
import { selectAccount } from "./account-slice";
import { deleteUserData } from "./account-storage";
import { createSession, type Credentials } from "./create-session";
import { readConnection } from "./gateway-connection";
import { deviceIdValue, syncNoticeValue } from "./session-values";

const SIGN_OUT_TIMEOUT_MS = 3000;

export type SessionControl = {
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: () => Promise<void>;
  wipeDevice: () => Promise<void>;
};

/** `runWhileStopped` ends every sync and transfer before its task and starts none during it. */
export function createSessionControl(
  context: SyncContext,
  storedValues: StoredValues,
  runWhileStopped: (task: () => Promise<void>) => Promise<void>,
): SessionControl {
  function wipeDevice(): Promise<void> {
    return runWhileStopped(async () => {
      // The writes below can fail on a full disk, so they follow the deletion.
      await deleteUserData(context);
      await storedValues.setValue(syncNoticeValue, "deviceWiped");
      // The gateway refuses a wiped id for good, so the next sign-in enrols under a new one.
      await storedValues.setValue(deviceIdValue, null);
    });
  }

  async function releaseSession(): Promise<void> {
    try {
      await sendRequest(await readConnection(context), z.unknown(), (options) =>
        signOut({ ...options, timeout: SIGN_OUT_TIMEOUT_MS }),
      );
    } catch (error) {
      // Sign-out works offline too: the gateway then ends the session by its idle timeout.
      if (!(error instanceof GatewayError)) context.adapters.crashReporter.reportError(error);
    }
  }

  return {
    wipeDevice,
    async signIn(credentials) {
      try {
        await createSession(context, storedValues, credentials);
      } catch (error) {
        if (hasErrorCode(error, "device_wiped")) await wipeDevice();
        throw error;
      }
    },
    signOut: () =>
      runWhileStopped(async () => {
        if (selectAccount(context.store.getState())) await releaseSession();
        await deleteUserData(context);
      }),
  };
}
