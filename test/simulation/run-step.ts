import { ALL_ACTIONS, ENVIRONMENT_ACTIONS, USER_ACTIONS } from "./action-catalogue";
import type { ActionContext } from "./actions/action-context";
import type { Device } from "./runtime/device";
import type { NetworkFault, StorageFault } from "./runtime/faults";
import type { History } from "./runtime/history";

export type CommandModel = { lastDeviceIndex: number };

export type Step = {
  /** The first of these that a device offers is run. */
  actionNames: string[];
  /** Null stays on the device of the previous step, which makes its actions and syncs overlap. */
  deviceIndex: number | null;
  choices: number[];
  storageFault: StorageFault | null;
  networkFault: NetworkFault | null;
};

export function createActionContext(
  history: History,
  device: Device,
  choices: number[],
): ActionContext {
  let choiceCount = 0;
  const chooseOne = <Option>(options: readonly Option[]) =>
    options[choices[choiceCount++ % choices.length]! % options.length];
  return { history, device, state: device.getState(), chooseOne };
}

/** Starts the operation without awaiting it, so later commands interleave with a slow one. */
export function startUserOperation(device: Device, operation: () => Promise<unknown> | void) {
  device.isBusy = true;
  void Promise.resolve(operation())
    .catch((error: unknown) => device.history.reportError(error))
    .finally(() => (device.isBusy = false));
}

function canStartAction(device: Device, actionName: string) {
  if (actionName in ENVIRONMENT_ACTIONS) return true;
  const { account, syncStatus } = device.getState();
  if (device.isBusy || syncStatus.loadPhase === "loading") return false;
  return account !== null || !(actionName in USER_ACTIONS);
}

function findOperation(history: History, { actionNames, choices }: Step, firstIndex: number) {
  const devices = [...history.devices.slice(firstIndex), ...history.devices.slice(0, firstIndex)];
  for (const actionName of actionNames) {
    const [, prepareAction] = ALL_ACTIONS[actionName]!;
    for (const device of devices.filter((candidate) => canStartAction(candidate, actionName))) {
      const operation = prepareAction(createActionContext(history, device, choices));
      if (operation) return { actionName, device, operation };
    }
  }
  return undefined;
}

export async function runStep(model: CommandModel, history: History, step: Step) {
  const match = findOperation(history, step, step.deviceIndex ?? model.lastDeviceIndex);
  if (match) {
    const { actionName, device, operation } = match;
    model.lastDeviceIndex = history.devices.indexOf(device);
    history.recordEvent(`action ${actionName}`, device);
    if (actionName in USER_ACTIONS && device.getState().syncStatus.isSyncing)
      history.recordEvent(`during a sync: ${actionName}`, device);
    device.storageFault = step.storageFault ?? device.storageFault;
    device.networkFault = step.networkFault ?? device.networkFault;
    if (actionName in ENVIRONMENT_ACTIONS) void operation();
    else startUserOperation(device, operation);
  }
  await history.runStep();
}
