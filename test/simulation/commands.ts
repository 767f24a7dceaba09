import fc from "fast-check";

import { ALL_ACTIONS } from "./action-catalogue";
import { type CommandModel, runStep, type Step } from "./run-step";
import { NETWORK_FAULT_KINDS, STORAGE_FAULT_KINDS } from "./runtime/faults";
import type { History } from "./runtime/history";

const MAX_COMMAND_COUNT = 64;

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

const actionName = fc.oneof(
  ...Object.entries(ALL_ACTIONS).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.constant(name),
  })),
);

const stepArbitrary = fc.record<Step>({
  actionNames: fc.array(actionName, { minLength: 4, maxLength: 4 }),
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
      requestCount: fc.constantFrom(1, 2, 6, 6),
      delayStepCount,
    }),
  ),
});

export const commandsArbitrary = fc.commands<CommandModel, History, false>(
  [
    stepArbitrary.map((step) => ({
      check: () => true,
      run: (model: CommandModel, history: History) => runStep(model, history, step),
      toString: () => step.actionNames.join("|"),
    })),
  ],
  { maxCommands: MAX_COMMAND_COUNT, size: "max", disableReplayLog: true },
);
