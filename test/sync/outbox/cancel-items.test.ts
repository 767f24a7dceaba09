import { UNDO_PERIOD_MS } from "@/sync/outbox/outbox-item";

import { buildCompletion, buildNewVersion, buildRename, buildTaskStart } from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

describe("Undo", () => {
  async function createUndoFixture() {
    const fixture = await createSyncFixture();
    const items = await fixture.device.client.outbox.enqueueActions([buildCompletion("first")], {
      hasUndo: true,
    });
    return { ...fixture, itemIds: items.map(({ id }) => id) };
  }

  it("holds a decision even on a manual sync", async () => {
    const { device, listReceivedIds } = await createUndoFixture();
    device.adapters.clock.advanceTime(UNDO_PERIOD_MS - 1);

    await device.client.requestSync("manual");

    expect(listReceivedIds()).toEqual([]);
  });

  it("sends the decision when the period ends", async () => {
    const { device, listReceivedIds } = await createUndoFixture();
    device.adapters.clock.advanceTime(UNDO_PERIOD_MS);

    await device.runSync();

    expect(listReceivedIds()).toEqual(["first"]);
  });

  it("opens the assignment again", async () => {
    const { device, itemIds } = await createUndoFixture();

    await device.client.outbox.undoItems(itemIds);

    expect(device.getAssignment("first")?.state).toBe("new");
  });

  it("is refused after the first request", async () => {
    const { device, proxy, itemIds } = await createUndoFixture();
    proxy.setFault("dropResponse", { route: /POST \/outbox/ });
    device.adapters.clock.advanceTime(UNDO_PERIOD_MS);
    await device.runSync();

    expect(await device.client.outbox.undoItems(itemIds)).toBe(false);
  });
});

describe("Discard", () => {
  it("removes an unsent item and its dependants offline", async () => {
    const { device, proxy } = await createSyncFixture();
    proxy.setFault("offline");
    const [parentItemId = ""] = await device.submitActions(
      buildTaskStart("parent"),
      buildTaskStart("child", { parentTaskId: "parent" }),
      buildTaskStart("grandchild", { parentTaskId: "child" }),
      buildCompletion("first"),
    );

    await device.client.outbox.discardItem(parentItemId);

    expect(device.listItems()).toMatchObject([{ entityId: "first" }]);
  });

  it("keeps a later version of the document whose field edit is discarded", async () => {
    const { device, proxy } = await createSyncFixture();
    proxy.setFault("offline");
    const [renameItemId = ""] = await device.submitActions(
      buildRename("memo", "Old", "New"),
      buildNewVersion("memo"),
    );

    await device.client.outbox.discardItem(renameItemId);

    expect(device.listItems()).toMatchObject([{ entity: "documentVersion" }]);
  });

  it("reports an item that the gateway applied before its answer was lost", async () => {
    const { device, proxy } = await createSyncFixture();
    proxy.setFault("dropResponse", { route: /POST \/outbox/ });
    const [id = ""] = await device.submitActions(buildCompletion("first"));

    expect(await device.client.outbox.discardItem(id)).toBe("alreadyApplied");
  });

  it("removes a sent item once the gateway has cancelled it", async () => {
    const { device, proxy } = await createSyncFixture();
    proxy.setFault("unavailable", { route: /POST \/outbox/ });
    const [id = ""] = await device.submitActions(buildCompletion("first"));

    await device.client.outbox.discardItem(id);

    expect(proxy.requestLog).toContain(`DELETE /outbox/${id}`);
    expect(device.listItems()).toEqual([]);
  });

  it("keeps a sent item while the gateway cannot be asked", async () => {
    const { device, proxy } = await createSyncFixture();
    proxy.setFault("unavailable", { route: /\/outbox/ });
    const [id = ""] = await device.submitActions(buildCompletion("first"));

    await expect(device.client.outbox.discardItem(id)).rejects.toMatchObject({ status: 503 });

    expect(device.listItems()).toHaveLength(1);
  });
});
