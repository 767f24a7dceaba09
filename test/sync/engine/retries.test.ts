import { selectSyncState } from "@/sync/outbox/outbox-selectors";

import { buildCompletion, buildReadMark } from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

const OUTBOX_ROUTE = { route: /POST \/outbox/ };

/** The item has had one attempt, and every further one fails too. */
async function createBackoffFixture(action = buildCompletion("first")) {
  const fixture = await createSyncFixture();
  fixture.proxy.setFault("unavailable", OUTBOX_ROUTE);
  const itemIds = await fixture.device.submitActions(action);
  async function repeatManualSync(runCount: number) {
    for (let index = 0; index < runCount; index += 1)
      await fixture.device.client.requestSync("manual");
  }
  return { ...fixture, itemIds, repeatManualSync };
}

it("separates the attempts by 30 s, 2 min, 10 min and 10 min", async () => {
  const { device } = await createBackoffFixture();
  const delaysMs = [];

  for (let index = 0; index < 4; index += 1) {
    const delayMs =
      Date.parse(device.listItems()[0]?.nextAttemptAt ?? "") - device.adapters.clock.getTimeMs();
    delaysMs.push(delayMs);
    device.adapters.clock.advanceTime(delayMs);
    await device.runSync();
  }

  expect(delaysMs).toEqual([30_000, 120_000, 600_000, 600_000]);
});

it("fails the item after five attempts and sends it no more", async () => {
  const { device, repeatManualSync } = await createBackoffFixture();

  await repeatManualSync(6);

  expect(device.listItems()).toMatchObject([{ status: "exhausted", attempts: 5 }]);
});

it("sends a failed item on Retry", async () => {
  const { device, proxy, itemIds, repeatManualSync, listReceivedIds } =
    await createBackoffFixture();
  await repeatManualSync(4);
  proxy.setFault(null);

  await device.client.outbox.retryItems(itemIds);
  await device.runSync();

  expect(listReceivedIds()).toEqual(["first"]);
});

it("retries by its own timer when the delay ends", async () => {
  const { device, proxy, listReceivedIds } = await createBackoffFixture();
  proxy.setFault(null);
  const pullCompleted = new Promise<void>((resolve) => device.client.onPullComplete(resolve));

  device.adapters.clock.advanceTime(30_000);
  await pullCompleted;

  expect(listReceivedIds()).toEqual(["first"]);
});

it.each(["manual", "reconnection"] as const)(
  "skips the delay on the %s trigger",
  async (trigger) => {
    const { device, proxy, listReceivedIds } = await createBackoffFixture();
    proxy.setFault(null);

    await device.client.requestSync(trigger);

    expect(listReceivedIds()).toEqual(["first"]);
  },
);

it("holds later items during the back-off", async () => {
  const { device, proxy, listReceivedIds } = await createBackoffFixture();
  proxy.setFault(null);

  await device.submitActions(buildCompletion("second"));

  expect(listReceivedIds()).toEqual([]);
});

it("keeps pulling during the back-off", async () => {
  const { device, gateway } = await createBackoffFixture();
  gateway.store.deleteRow("assignments", "second");

  await device.runSync();

  expect(device.getAssignment("second")).toBeUndefined();
});

it("does not wait out a back-off that a clock change made longer", async () => {
  const { device, proxy, listReceivedIds } = await createBackoffFixture();
  proxy.setFault(null);
  device.adapters.clock.setTime(Date.parse("2001-01-01"));

  await device.runSync();

  expect(listReceivedIds()).toEqual(["first"]);
});

it("does not let a read mark in back-off hold a decision", async () => {
  const { device, proxy, listReceivedIds } = await createBackoffFixture(buildReadMark("first"));
  proxy.setFault(null);

  await device.submitActions(buildCompletion("second"));

  expect(listReceivedIds()).toEqual(["second"]);
});

it("never fails a read mark by its attempts", async () => {
  const { device, repeatManualSync } = await createBackoffFixture(buildReadMark("first"));

  await repeatManualSync(6);

  expect(device.listItems()).toMatchObject([{ status: "queued" }]);
});

it("uses no attempt while the gateway is unreachable", async () => {
  const { device, proxy } = await createSyncFixture();
  proxy.setFault("offline");

  await device.submitActions(buildCompletion("first"));

  expect(device.listItems()).toMatchObject([{ attempts: 0, sentAt: null }]);
});

it("uses no attempt on a 429", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.refuseNextItem(429, "too_many_requests");

  await device.submitActions(buildCompletion("first"));

  expect(device.listItems()).toMatchObject([{ status: "queued", attempts: 0 }]);
});

it("fails the item at once on another 4xx", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.refuseNextItem(409, "already_completed");

  await device.submitActions(buildCompletion("first"));

  expect(selectSyncState(device.getState(), "assignment", "first")).toBe("failed");
  expect(device.listItems()).toMatchObject([{ lastError: "already_completed" }]);
});
