import { getContentPath } from "@/sync/files/content-path";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";

import { buildDocument } from "../../../dev/fake-gateway/row-builders";
import {
  buildCompletion,
  buildNewVersion,
  buildReadMark,
  buildTaskStart,
  EMPTY_FILE,
} from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

async function createVersionFixture() {
  const fixture = await createSyncFixture({ documents: [buildDocument({ id: "memo" })] });
  await fixture.device.adapters.files.writeBytes(
    getContentPath(EMPTY_FILE.hashSha256),
    new Uint8Array(),
  );
  return fixture;
}

it("sends items in the order of the actions when the clock is set back between them", async () => {
  const { device, proxy, listReceivedIds } = await createSyncFixture();
  proxy.setFault("offline");
  await device.submitActions(buildCompletion("second"));
  device.adapters.clock.setTime(Date.parse("2001-01-01"));
  await device.submitActions(buildCompletion("first"));
  await device.restartApp();
  proxy.setFault(null);

  await device.runSync();

  expect(listReceivedIds()).toEqual(["second", "first"]);
});

it("holds only the dependants of a failed item", async () => {
  const { device, gateway, listReceivedIds } = await createSyncFixture();
  gateway.refuseNextItem(422, "performer_inactive");

  await device.submitActions(
    buildTaskStart("parent"),
    buildTaskStart("child", { parentTaskId: "parent" }),
    buildCompletion("first"),
  );

  expect(listReceivedIds()).toEqual(["first"]);
});

it("sends the dependants after a refused item is corrected", async () => {
  const { device, gateway, listReceivedIds } = await createSyncFixture();
  gateway.refuseNextItem(422, "performer_inactive");
  const [parentItemId = ""] = await device.submitActions(
    buildTaskStart("parent"),
    buildTaskStart("child", { parentTaskId: "parent" }),
  );

  await device.client.outbox.replaceRefusedItem(
    parentItemId,
    buildTaskStart("parent", { performerIds: ["user"] }),
  );
  await device.runSync();

  expect(listReceivedIds()).toEqual(["parent", "child"]);
});

it("keeps a confirmed item applied until a pull has brought its row", async () => {
  const { device, proxy } = await createSyncFixture();
  proxy.setFault("unavailable", { route: /GET \/sync/ });

  await device.submitActions(buildCompletion("first"));

  expect(device.getAssignment("first")?.state).toBe("completed");
  expect(selectSyncState(device.getState(), "assignment", "first")).toBe("synced");
});

it("removes a confirmed item after the pull", async () => {
  const { device } = await createSyncFixture();

  await device.submitActions(buildCompletion("first"));
  await device.restartApp();

  expect(device.listItems()).toEqual([]);
});

it("drops a refused read mark without showing a failure", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.refuseNextItem(404, "not_found");

  await device.submitActions(buildReadMark("first"));

  expect(device.listItems()).toEqual([]);
});

it("pauses sending when the back-end version becomes unsupported", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.store.deviceStatus.backendVersion = "6.0.0";

  await device.submitActions(buildCompletion("first"));

  expect(device.getState().syncStatus.problem).toBe("unsupportedVersion");
  expect(device.listItems()).toMatchObject([{ status: "queued", sentAt: null }]);
});

it("sends a conflicting version again as an extra version under the same item id", async () => {
  const { device, gateway } = await createVersionFixture();
  gateway.refuseNextItem(409, "version_conflict");

  const [id] = await device.submitActions(buildNewVersion("memo"));

  expect(gateway.store.receivedItems).toMatchObject([{ id, payload: { asExtraVersion: true } }]);
});

it("uploads a file again when the gateway has purged it", async () => {
  const { device, gateway, proxy } = await createVersionFixture();
  gateway.refuseNextItem(422, "file_missing");
  await device.submitActions(buildNewVersion("memo"));

  await device.client.requestSync("manual");

  expect(proxy.requestLog.filter((route) => route.startsWith("PUT /files"))).toHaveLength(2);
  expect(device.listItems()).toEqual([]);
});
