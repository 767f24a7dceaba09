import { filterKeys, SEGMENT_PREFIX } from "@/sync/storage-keys";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { buildCompletion } from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

it("keeps a deletion across a restart", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.store.deleteRow("assignments", "first");
  await device.runSync();

  await device.restartApp();

  expect([...device.getState().replica.assignments.keys()]).toEqual(["second"]);
});

it("stores a large row in values that Android can read and UTF-8 can encode", async () => {
  const assignments = [
    buildAssignment({ instruction: "😀".repeat(700_000) }),
    buildAssignment({ instruction: `.${"😀".repeat(700_000)}` }),
  ];
  const { device } = await createSyncFixture({ assignments });
  const { values } = device.adapters.storage;
  for (const [key, value] of values) values.set(key, Buffer.from(value).toString());

  await device.restartApp();

  expect(Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1_000_000,
  );
  expect([...device.getState().replica.assignments.values()]).toEqual(assignments);
});

it("compacts a table that many pulls have changed", async () => {
  const { device, gateway } = await createSyncFixture();
  for (let index = 1; index <= 70; index += 1) {
    gateway.store.upsertRows({
      assignments: [buildAssignment({ id: "first", subject: `Edit ${index}` })],
    });
    await device.runSync();
  }

  await device.restartApp();

  expect(filterKeys(await device.adapters.storage.listKeys(), SEGMENT_PREFIX).length).toBeLessThan(
    20,
  );
  expect(device.getAssignment("first")?.subject).toBe("Edit 70");
});

it.each([0, 1, 2, 3])(
  "loses no row when storage fails after %i writes of a pull",
  async (writeCount) => {
    const { device, gateway } = await createSyncFixture();
    gateway.store.upsertRows({ assignments: [buildAssignment({ id: "third" })] });
    device.adapters.storage.failAfterWrites(writeCount);
    await device.runSync();
    device.adapters.storage.setWritesFailing(false);

    await device.restartApp();
    await device.runSync();

    expect([...device.getState().replica.assignments.keys()]).toEqual(["first", "second", "third"]);
  },
);

it("downloads everything again and keeps the outbox when a segment is corrupt", async () => {
  const { device, proxy } = await createSyncFixture();
  proxy.setFault("unavailable", { route: /POST \/outbox/ });
  await device.submitActions(buildCompletion("first"));
  const { values } = device.adapters.storage;
  for (const key of filterKeys([...values.keys()], SEGMENT_PREFIX))
    values.set(key, '{"rows":[{"id"');

  await device.restartApp();
  await device.runSync();

  expect(device.getAssignment("second")).toBeDefined();
  expect(device.listItems()).toHaveLength(1);
});
