import { randomUUID } from "node:crypto";

import { LIMITS } from "@/api/limits";
import type { OutboxAction } from "@/sync/outbox/outbox-item";

import { buildCompletion, buildRename, buildTaskStart } from "../sync/action-builders";
import { buildOwnTask, buildUpload, createDevice, type Device } from "./device-actions";
import {
  createInstallation,
  type Installation,
  type Instance,
  MEMORY_CAP_SETTINGS,
} from "./gateway-fixture";

let installation: Installation;
let gateway: Instance;

const buildIds = (count: number) => Array.from({ length: count }, (_, index) => `row-${index}`);
const buildText = (length: number) => "😀".repeat(length);

beforeAll(async () => {
  installation = await createInstallation();
  gateway = await installation.startInstance(MEMORY_CAP_SETTINGS);
  const ids = buildIds(LIMITS.performerCount + 1);
  await gateway.integration.putEmployees(
    ids.map((id) => ({ id, login: id, name: id, department: "" })),
  );
  await gateway.integration.putRecords(
    ids.map((id) => ({ id, directoryName: "Sites", title: id })),
  );
});
afterAll(() => installation.remove());

function buildTask(payload: Parameters<typeof buildTaskStart>[1], id: string = randomUUID()) {
  return buildTaskStart(id, { performerIds: buildIds(1), ...payload });
}

type ActionBuilder = (size: number, device: Device) => OutboxAction[] | Promise<OutboxAction[]>;

const ACTION_BUILDERS: [keyof typeof LIMITS, ActionBuilder][] = [
  ["taskSubjectLength", (size) => [buildTask({ subject: buildText(size) })]],
  ["taskBodyLength", (size) => [buildTask({ body: buildText(size) })]],
  ["performerCount", (size) => [buildTask({ performerIds: buildIds(size) })]],
  [
    "attachmentCount",
    (size) => [
      buildTask({ attachmentRefs: buildIds(size).map((refId) => ({ kind: "record", refId })) }),
    ],
  ],
  [
    "subtaskDepth",
    (size, device) => {
      const ids = Array.from({ length: size + 1 }, () => randomUUID());
      const performerIds = [device.employee.id];
      return ids.map((id, index) =>
        buildTask({ performerIds, parentTaskId: ids[index - 1] ?? null }, id),
      );
    },
  ],
  [
    "commentLength",
    async (size, device) => {
      await device.submitActions(buildOwnTask(device));
      const [assignmentId] = device.getState().replica.assignments.keys();
      return [buildCompletion(assignmentId, { comment: buildText(size) })];
    },
  ],
  [
    "documentNameLength",
    async (size, device) => {
      const { action } = await buildUpload(device);
      return [action, buildRename(action.entityId, "Scan", buildText(size))];
    },
  ],
];

describe.each(ACTION_BUILDERS)("%s", (name, buildActions) => {
  it("syncs at the limit", async () => {
    const device = await createDevice(gateway);

    await device.submitActions(...(await buildActions(LIMITS[name], device)));

    expect(device.listItems()).toEqual([]);
  });

  it("keeps an item past the limit across a restart, and names the limit", async () => {
    const device = await createDevice(gateway);
    const actions = await buildActions(LIMITS[name] + 1, device);

    await device.submitActions(...actions);
    await device.restartApp();

    expect(device.listItems()).toMatchObject([
      { ...actions.at(-1), lastError: "limit_exceeded", errorDetails: { limit: LIMITS[name] } },
    ]);
  });
});
