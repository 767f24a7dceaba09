import { buildCompletion } from "../action-builders";
import { createSyncFixture } from "../sync-fixture";

it("retries an item under a new key once the gateway has cancelled its key", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.refuseNextItem(410, "item_cancelled");
  const [id = ""] = await device.submitActions(buildCompletion("first"));

  await device.client.outbox.retryItems([id]);
  await device.runSync();

  expect(gateway.store.receivedItems).toMatchObject([{ id: expect.not.stringContaining(id) }]);
});

it("sends a corrected item under another key than the refused one", async () => {
  const { device, gateway } = await createSyncFixture();
  gateway.refuseNextItem(422, "performer_inactive");
  const [id = ""] = await device.submitActions(buildCompletion("first"));

  await device.client.outbox.replaceRefusedItem(id, buildCompletion("first", { comment: "New" }));
  await device.runSync();

  expect(gateway.store.receivedItems).toMatchObject([
    { id: expect.not.stringContaining(id), payload: { comment: "New" } },
  ]);
});
