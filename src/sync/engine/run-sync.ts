import { GatewayError } from "@/api/gateway-error";
import { checkGateway } from "@/api/gateway-version";

import { writeItems } from "../outbox/outbox-storage";
import { isSessionError, readConnection } from "../session/gateway-connection";
import type { RunConnection } from "./item-requests";
import { type EngineContext, pullChanges } from "./pull-changes";
import { isRefusal } from "./retry-policy";
import { sendOutboxItems } from "./send-outbox-items";
import { selectSyncStatus, type SyncStatus } from "./sync-status-slice";

export type RunOutcome = "synced" | "offline" | "deviceWiped" | NonNullable<SyncStatus["problem"]>;

type RunOptions = { signal: AbortSignal; skipsBackoff: boolean };

/** Sends the outbox, then pulls. Never rejects. */
export async function runSync(
  context: EngineContext,
  { signal, skipsBackoff }: RunOptions,
): Promise<RunOutcome> {
  try {
    const connection = { ...(await readConnection(context)), signal };
    if (skipsBackoff) await clearBackoff(context);
    await exchangeChanges(context, connection);
    return "synced";
  } catch (error) {
    if (error instanceof GatewayError) return getErrorOutcome(error);
    context.adapters.crashReporter.reportError(error);
    return "deviceFailure";
  }
}

async function exchangeChanges(context: EngineContext, connection: RunConnection): Promise<void> {
  try {
    // A device with an expired session still pulls, because that is how it learns of a wipe.
    if (selectSyncStatus(context.store.getState()).problem !== "sessionExpired")
      await sendOutboxItems(context, connection);
    await pullChanges(context, connection);
  } catch (error) {
    // Rejects in turn with `gateway_unreachable` when the broken answer came from the network.
    if (error instanceof GatewayError && isBrokenAnswer(error)) await checkGateway(connection);
    throw error;
  }
}

function isBrokenAnswer(error: GatewayError): boolean {
  return (
    !isRefusal(error) &&
    error.code !== "gateway_unreachable" &&
    error.code !== "unsupported_version"
  );
}

function getErrorOutcome(error: GatewayError): RunOutcome {
  if (error.code === "gateway_unreachable") return "offline";
  if (error.code === "unsupported_version") return "unsupportedVersion";
  if (error.code === "device_wiped") return "deviceWiped";
  return isSessionError(error) ? "sessionExpired" : "gatewayFailure";
}

async function clearBackoff(context: EngineContext): Promise<void> {
  await writeItems(context, (items) =>
    items
      .filter(({ status, nextAttemptAt }) => status === "queued" && nextAttemptAt !== null)
      .map((item) => ({ ...item, nextAttemptAt: null })),
  );
}
