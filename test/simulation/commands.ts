import fc from "fast-check";

import { ALL_ACTIONS, ENVIRONMENT_ACTIONS, USER_ACTIONS } from "./action-catalogue";
import type { ActionContext } from "./actions/action-context";
import type { Device } from "./runtime/device";
import {
  NETWORK_FAULT_KINDS,
  type NetworkFault,
  STORAGE_FAULT_KINDS,
  type StorageFault,
} from "./runtime/faults";
import type { History } from "./runtime/history";

const MAX_COMMAND_COUNT = 80;

export type CommandModel = { lastDeviceIndex: number };

type Step = {
  actionName: string;
  /** Null stays on the device of the previous step, which makes its actions and syncs overlap. */
  deviceIndex: number | null;
  choices: number[];
  storageFault: StorageFault | null;
  networkFault: NetworkFault | null;
};

/** These are generated more often, because each one opens a race with the following commands. */
const SLOW_KINDS = ["slowRequest", "slowResponse"] as const;
const delayStepCount = fc.integer({ min: 1, max: 6 });

/** A fault in one of `period` steps. It stays pending on the device until it is triggered. */
function generateRarely<Fault>(period: number, fault: fc.Arbitrary<Fault>) {
  return fc.oneof(
    { weight: period - 1, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fault },
  );
}

const stepArbitrary = fc.record<Step>({
  actionName: fc.oneof(
    ...Object.entries(ALL_ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.option(fc.nat(3), { freq: 2 }),
  choices: fc.array(fc.nat(839), { minLength: 8, maxLength: 8 }),
  storageFault: generateRarely(
    6,
    fc.record({
      kind: fc.constantFrom(...STORAGE_FAULT_KINDS),
      skipCount: fc.nat(12),
      delayStepCount,
    }),
  ),
  networkFault: generateRarely(
    3,
    fc.record({
      kind: fc.constantFrom(...NETWORK_FAULT_KINDS, ...SLOW_KINDS, ...SLOW_KINDS),
      route: fc.constantFrom("item", "item", "item", "item", "pull", "pull", "upload", "any"),
      requestCount: fc.constantFrom(1, 2, 6),
      delayStepCount,
    }),
  ),
});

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

/** Runs the action on the chosen device, or on the next one that offers it. */
async function runStep(model: CommandModel, history: History, step: Step) {
  const { actionName, deviceIndex, choices, storageFault, networkFault } = step;
  const firstIndex = deviceIndex ?? model.lastDeviceIndex;
  for (let offset = 0; offset < history.devices.length; offset += 1) {
    const device = history.devices[(firstIndex + offset) % history.devices.length]!;
    if (!canStartAction(device, actionName)) continue;
    const operation = ALL_ACTIONS[actionName]![1](createActionContext(history, device, choices));
    if (!operation) continue;
    history.recordEvent(`action ${actionName}`, device);
    model.lastDeviceIndex = history.devices.indexOf(device);
    if (actionName in USER_ACTIONS && device.getState().syncStatus.isSyncing)
      history.recordEvent(`during a sync: ${actionName}`, device);
    device.storageFault = storageFault ?? device.storageFault;
    device.networkFault = networkFault ?? device.networkFault;
    if (actionName in ENVIRONMENT_ACTIONS) void operation();
    else startUserOperation(device, operation);
    break;
  }
  await history.runStep();
}

export const commandsArbitrary = fc.commands<CommandModel, History, false>(
  [
    stepArbitrary.map((step) => ({
      check: () => true,
      run: (model: CommandModel, history: History) => runStep(model, history, step),
      toString: () => step.actionName,
    })),
  ],
  { maxCommands: MAX_COMMAND_COUNT, size: "max", disableReplayLog: true },
);
