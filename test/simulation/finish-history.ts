import assert from "node:assert/strict";

import { selectFailedItems } from "@/sync/outbox/outbox-selectors";

import { signIn } from "./actions/device-actions";
import { discardItem } from "./actions/queue-actions";
import { checkGatewayState, checkReplica } from "./oracle/check-convergence";
import { createActionContext, startUserOperation } from "./run-step";
import type { Device } from "./runtime/device";
import type { History } from "./runtime/history";
import { buildEmployee } from "./setup/organisation";

const MAX_RECOVERY_STEP_COUNT = 100;
const LONGEST_DELAY_MS = 10 * 60_000;

async function endFaults(history: History) {
  for (const device of history.devices)
    Object.assign(device, { isOffline: false, storageFault: null, networkFault: null });
  const inactive = (await history.getGatewayRows()).employees.filter(({ active }) => !active);
  const { integration } = history.baseline.gateway;
  for (const { id } of inactive)
    history.changeGateway(() => integration.putEmployees([buildEmployee(id, true)]));
  do await history.runStep();
  while (history.scheduler.hasDelayedTasks());
}

/**
 * Does what the screen asks for next: a sign-in, Retry after an unknown outcome, or Discard after
 * a refusal. Everything else has to happen on the client's own timers. Returns false when done.
 */
function continueRecovery(history: History, device: Device) {
  const context = createActionContext(history, device, [0]);
  const submitSignIn = signIn(context);
  const [failedItem] = selectFailedItems(context.state);
  if (submitSignIn) startUserOperation(device, submitSignIn);
  else if (failedItem?.status === "exhausted")
    startUserOperation(device, () => device.client.outbox.retryItems([failedItem.id]));
  else if (failedItem) startUserOperation(device, () => discardItem(context, failedItem));
  else if (context.state.outbox.length > 0) device.clock.advanceTime(LONGEST_DELAY_MS);
  else return false;
  return true;
}

async function syncDevices(history: History) {
  for (const { client } of history.devices) void client.requestSync("foreground");
  await history.runStep();
}

/** Ends the faults, empties every outbox, and compares each device with the gateway. */
export async function finishHistory(history: History) {
  history.trace.push("The faults end");
  await endFaults(history);
  await syncDevices(history);
  for (let stepCount = 0; ; stepCount += 1) {
    assert(stepCount < MAX_RECOVERY_STEP_COUNT, "Guarantee 4: an outbox does not become empty");
    const pendingDevices = history.devices.filter((device) => continueRecovery(history, device));
    if (pendingDevices.length === 0) break;
    await history.runStep();
  }
  await syncDevices(history);
  await checkGatewayState(history);

  // The comparison follows a restart, so it checks what is stored and not only what is in memory.
  for (const device of history.devices) device.killApp();
  await history.runStep();
  for (const device of history.devices) await checkReplica(history, device);
}
