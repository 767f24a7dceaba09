import axios from "axios";
import fc from "fast-check";

import { ALL_ACTIONS } from "./action-catalogue";
import { commandsArbitrary } from "./commands";
import { finishHistory } from "./finish-history";
import { readGatewayRows } from "./oracle/gateway-rows";
import type { CommandModel } from "./run-step";
import { NETWORK_FAULT_KINDS, STORAGE_FAULT_KINDS } from "./runtime/faults";
import { History } from "./runtime/history";
import { createAxiosAdapter } from "./runtime/network";
import { type Baseline, createBaseline, startSimulationGateway } from "./setup/baseline";
import { Statistics } from "./statistics";

const DEFAULT_RUN_COUNT = 50;
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? DEFAULT_RUN_COUNT);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
/** The `path` that a failure prints. It replays that history alone. */
const REPLAY_PATH = process.env.SIMULATION_PATH;
const PROGRESS_INTERVAL = 50;
const SETUP_TIMEOUT_MS = 600_000;
const TIMEOUT_PER_HISTORY_MS = 60_000;

/** A run in which one of these never occurs would pass without having tested it. */
const REQUIRED_EVENTS = [
  ...Object.keys(ALL_ACTIONS).map((name) => `action ${name}`),
  ...[...NETWORK_FAULT_KINDS, ...STORAGE_FAULT_KINDS].map((kind) => `fault ${kind}`),
  ...["undone", "discarded", "alreadyApplied"].map((outcome) => `outcome ${outcome}`),
  ...["already_completed", "document_changed", "field_conflict", "version_conflict"].map(
    (code) => `refusal ${code}`,
  ),
  "applied signature create",
  "applied signature sign",
  "during a sync: discardSentItem",
  "dependant of a cancelled item",
  "full download after a reset",
  "repeat of an applied item",
];

let services: Awaited<ReturnType<typeof startSimulationGateway>>;
let baseline: Baseline;

beforeAll(async () => {
  services = await startSimulationGateway();
  baseline = await createBaseline(services.gateway, services.database);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await services.database.end();
  await services.gateway.stop();
}, SETUP_TIMEOUT_MS);

async function runHistory(
  commands: Iterable<fc.AsyncCommand<CommandModel, History>>,
  statistics: Statistics,
) {
  await baseline.restoreDatabase();
  const history = new History(baseline, statistics, await readGatewayRows(baseline.database));
  axios.defaults.adapter = createAxiosAdapter(history.devices);
  try {
    await history.runStep();
    await fc.asyncModelRun(() => ({ model: { lastDeviceIndex: 0 }, real: history }), commands);
    await finishHistory(history);
    statistics.countEvent("histories");
    const passedCount = statistics.getCount("histories");
    if (passedCount % PROGRESS_INTERVAL === 0)
      process.stdout.write(`${passedCount} histories passed\n`);
  } catch (error) {
    process.stderr.write(`Trace of the failed history:\n${history.trace.join("\n")}\n`);
    throw error;
  }
}

it(
  `keeps the five guarantees in ${RUN_COUNT} histories of seed ${SEED}`,
  async () => {
    const statistics = new Statistics();

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, (commands) => runHistory(commands, statistics)),
      {
        numRuns: REPLAY_PATH ? 1 : RUN_COUNT,
        seed: SEED,
        path: REPLAY_PATH,
        unbiased: true,
        // Shrinking would replay hundreds of histories. The trace shows the cause sooner.
        endOnFailure: true,
        includeErrorInReport: true,
      },
    );

    process.stdout.write(statistics.formatTable());
    if (RUN_COUNT >= DEFAULT_RUN_COUNT && !REPLAY_PATH)
      expect(REQUIRED_EVENTS.filter((name) => statistics.getCount(name) === 0)).toEqual([]);
  },
  RUN_COUNT * TIMEOUT_PER_HISTORY_MS,
);
