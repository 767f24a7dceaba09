import { GatewayError } from "@/api/gateway-error";
import { checkGateway } from "@/api/gateway-version";

import { getItemFile, isMarkItem, type OutboxItem } from "../outbox/outbox-item";
import { selectOutboxItems } from "../outbox/outbox-slice";
import { deleteItems, updateItem } from "../outbox/outbox-storage";
import { isSessionError } from "../session/gateway-connection";
import type { SyncContext } from "../sync-context";
import { findNextItem } from "./find-next-item";
import { postItem, type RunConnection, uploadItemFile } from "./item-requests";
import { applySendError, isRefusal } from "./retry-policy";

/** Sends every due item in order. Rejects, using no attempt, when offline or without a session. */
export async function sendOutboxItems(
  context: SyncContext,
  connection: RunConnection,
): Promise<void> {
  if (findDueItem(context) === null) return;
  // Checking first leaves `sentAt` unset while offline, so the user can still cancel locally.
  await checkGateway(connection);
  for (
    let item = findDueItem(context);
    item && !connection.signal.aborted;
    item = findDueItem(context)
  ) {
    try {
      await sendItem(context, connection, item);
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      await recordSendError(context, connection, item, error);
    }
  }
}

function findDueItem({ adapters, store }: SyncContext): OutboxItem | null {
  const next = findNextItem(selectOutboxItems(store.getState()), adapters.clock.getTimeMs());
  return next?.delayMs === 0 ? next.item : null;
}

async function sendItem(
  context: SyncContext,
  connection: RunConnection,
  dueItem: OutboxItem,
): Promise<void> {
  const now = new Date(context.adapters.clock.getTimeMs()).toISOString();
  const item = await updateItem(context, dueItem.id, (stored) => ({
    ...stored,
    sentAt: stored.sentAt ?? now,
    holdUntil: null,
  }));
  const wasCancelledMeanwhile = item?.status !== "queued";
  if (wasCancelledMeanwhile) return;

  const file = getItemFile(item);
  if (file && !item.isFileUploaded) {
    await uploadItemFile(context.adapters, connection, file);
    await updateItem(context, item.id, (stored) => ({ ...stored, isFileUploaded: true }));
  }
  const { serverId } = await postItem(connection, item);
  await updateItem(context, item.id, (stored) => ({ ...stored, status: "confirmed", serverId }));
}

async function recordSendError(
  context: SyncContext,
  connection: RunConnection,
  item: OutboxItem,
  error: GatewayError,
): Promise<void> {
  if (!isRefusal(error)) await checkGateway(connection);
  if (isSessionError(error)) throw error;
  const nowMs = context.adapters.clock.getTimeMs();
  // A mark is refused only when its row is gone, which leaves nothing for the user to correct.
  if (isMarkItem(item) && isRefusal(error) && error.status !== 429)
    await deleteItems(context, () => [item.id]);
  else
    await updateItem(context, item.id, (stored) =>
      stored.status === "queued" ? applySendError(stored, error, nowMs) : stored,
    );
}
