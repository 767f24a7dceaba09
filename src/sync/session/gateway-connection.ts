import { GatewayError } from "@/api/gateway-error";
import type { GatewayConnection } from "@/api/gateway-request";

import type { SyncContext } from "../sync-context";
import { selectAccount } from "./account-slice";

export type SessionConnection = GatewayConnection & { token: string };

/** Rejects with `session_expired` when there is no token, or with the secure store's own error. */
export async function readConnection({ adapters, store }: SyncContext): Promise<SessionConnection> {
  const token = await adapters.secureStorage.readValue("sessionToken");
  const account = selectAccount(store.getState());
  if (token === null || account === null) throw new GatewayError("session_expired");
  return { serverUrl: account.serverUrl, token };
}

/** True when only a new sign-in lets the request through. */
export function isSessionError({ code, status }: GatewayError): boolean {
  return status === 401 || code === "session_expired" || code === "licence_exhausted";
}
