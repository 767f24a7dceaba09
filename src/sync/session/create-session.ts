import { GatewayError } from "@/api/gateway-error";
import { sendRequest } from "@/api/gateway-request";
import { checkGateway } from "@/api/gateway-version";
import { signIn } from "@/api/generated/sdk.gen";
import type { Session } from "@/api/generated/types.gen";
import { zSession } from "@/api/generated/zod.gen";

import { syncStatusSlice } from "../engine/sync-status-slice";
import type { StoredValues } from "../stored-values/stored-values";
import type { SyncContext } from "../sync-context";
import { selectAccount } from "./account-slice";
import { deleteUserData, saveAccount } from "./account-storage";
import { deviceIdValue } from "./session-values";

export type Credentials = {
  /** Origin and subpath, without a trailing slash. */
  serverUrl: string;
  login: string;
  password: string;
  /** Replaces a one-time password, after `password_change_required`. */
  newPassword?: string;
};

/** Signs in and stores the account. A stored account keeps its data and accepts only its user. */
export async function createSession(
  context: SyncContext,
  storedValues: StoredValues,
  credentials: Credentials,
): Promise<void> {
  const { adapters, store } = context;
  await checkGateway(credentials);
  const deviceId = await getOrCreateDeviceId(context, storedValues);
  const session = await requestSession(context, credentials, deviceId);

  const storedAccount = selectAccount(store.getState());
  if (storedAccount === null) await deleteUserData(context);
  else if (
    storedAccount.id !== session.user.id ||
    storedAccount.serverUrl !== credentials.serverUrl
  ) {
    throw new GatewayError("wrong_credentials");
  }

  await adapters.secureStorage.writeValue("sessionToken", session.token);
  await saveAccount(context, {
    id: session.user.id,
    serverUrl: credentials.serverUrl,
    login: session.login,
    displayName: session.user.name,
    department: session.user.department,
    deviceId,
    ...session.deviceStatus,
    lastSyncAt: storedAccount?.lastSyncAt ?? null,
  });
  store.dispatch(syncStatusSlice.actions.updateSyncStatus({ connection: "online", problem: null }));
}

async function getOrCreateDeviceId(
  { adapters }: SyncContext,
  storedValues: StoredValues,
): Promise<string> {
  const deviceId = storedValues.getValue(deviceIdValue) ?? adapters.random.createUuid();
  await storedValues.setValue(deviceIdValue, deviceId);
  return deviceId;
}

function requestSession(
  { adapters }: SyncContext,
  credentials: Credentials,
  deviceId: string,
): Promise<Session> {
  const { serverUrl, login, password, newPassword = null } = credentials;
  const { platform, model, appVersion } = adapters.deviceInfo;
  const device = { id: deviceId, platform, model, appVersion };
  return sendRequest({ serverUrl, token: null }, zSession, (options) =>
    signIn({ ...options, body: { login, password, newPassword, device } }),
  );
}
