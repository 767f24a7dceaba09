import { useGateway } from "../support/gateway.js";
import { buildIds, useFeedFixture } from "./feed-fixture.js";

const gateway = useGateway();
const feed = useFeedFixture(gateway);
const OLD_ROW = { receivedAt: "2020-01-01T00:00:00.000Z" };

it("returns the same cursor when nothing changed", async () => {
  const user = await gateway.createUser();
  const { cursor } = await user.pullAll();

  expect(await user.pullPage(cursor)).toMatchObject({ cursor, hasMore: false, reset: null });
});

it("sends a personal change to nobody else", async () => {
  const [owner, stranger] = [await gateway.createUser(), await gateway.createUser()];
  await feed.writeRows(owner.id, ["private"]);

  expect((await stranger.pullAll()).changes.notifications).toEqual([]);
});

it("splits a large download into pages that hold each row once", async () => {
  const user = await gateway.createUser();
  const ids = buildIds("paged", 4500);
  await feed.writeRows(user.id, ids);

  const firstPage = await user.pullPage();
  const rest = await user.pullAll(firstPage.cursor);

  expect(firstPage).toMatchObject({
    hasMore: true,
    remainingCount: rest.changes.notifications.length,
  });
  const rows = [...firstPage.changes.notifications, ...rest.changes.notifications];
  expect(rows.map((row) => row.id).toSorted()).toEqual(ids.toSorted());
});

it("reads past a long run of revisions that later changes replaced", async () => {
  const user = await gateway.createUser();
  const ids = buildIds("rewritten", 2500);
  await feed.writeRows(user.id, ids);
  await feed.writeRows(user.id, ids);

  expect((await user.pullAll()).changes.notifications).toHaveLength(2500);
});

it("ends a page early when its rows are large", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, buildIds("large", 200), { body: "я".repeat(20_000) });

  const response = await user.request("get", "/sync");

  expect(Buffer.byteLength(response.text)).toBeLessThan(2_200_000);
  expect((await user.pullAll()).changes.notifications).toHaveLength(200);
});

it("sends a deletion for a row that the loader no longer returns", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, ["removed"]);
  const { cursor } = await user.pullAll();
  feed.rowsById.delete("removed");
  await feed.recordChanges(user.id, ["removed"]);

  expect((await user.pullAll(cursor)).deletions).toEqual([
    { entity: "notifications", id: "removed" },
  ]);
});

it("leaves old rows and earlier deletions out of a full download", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, ["old"], OLD_ROW);
  await feed.recordChanges(user.id, ["deleted"], true);

  expect(await user.pullAll()).toMatchObject({ changes: { notifications: [] }, deletions: [] });
});

it("sends an old row once it changes", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, ["revived"], OLD_ROW);
  const { cursor } = await user.pullAll();
  await feed.recordChanges(user.id, ["revived"]);

  expect((await user.pullAll(cursor)).changes.notifications).toMatchObject([{ id: "revived" }]);
});

it("sends the deletion of a row that an earlier page of the same download held", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, buildIds("download", 2500));
  const firstPage = await user.pullPage();
  const [{ id }] = firstPage.changes.notifications;
  await feed.recordChanges(user.id, [id], true);

  expect((await user.pullAll(firstPage.cursor)).deletions).toEqual([
    { entity: "notifications", id },
  ]);
});
