import type { PushMessage } from "@/api/generated/types.gen";

import type { EventMessage } from "./alerts";
import { type AlertContext, postNewAlerts } from "./post-alerts";

const SYNC_WAIT_TIMEOUT_MS = 2000;

/**
 * Every message triggers a sync. An event's alert waits briefly for it, because the pulled rows
 * name the sender and a burst of events then makes one summary.
 */
export function createPushHandler(context: AlertContext): (message: PushMessage) => Promise<void> {
  const waitingMessages: EventMessage[] = [];
  return async (message) => {
    const sync = context.client.requestSync("push");
    if (message.type === "ready" || message.type === "change") return;
    waitingMessages.push(message);
    await new Promise<void>((resolve) => {
      const cancelTimer = context.adapters.clock.startTimer(resolve, SYNC_WAIT_TIMEOUT_MS);
      void sync.then(cancelTimer).then(resolve);
    });
    await postNewAlerts(context, waitingMessages.splice(0));
  };
}
