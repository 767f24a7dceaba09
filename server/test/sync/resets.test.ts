import { eq, sql } from "drizzle-orm";

import { CLI_ACTOR } from "../../src/audit/actor.js";
import { feedCounters, feedEntries } from "../../src/feed/feed.tables.js";
import { OrganisationService } from "../../src/organisation/organisation.service.js";
import { SyncService } from "../../src/sync/sync.service.js";
import { useGateway } from "../support/gateway.js";
import { useFeedFixture } from "./feed-fixture.js";

const gateway = useGateway({ SESSION_IDLE_DAYS: "365" });
const feed = useFeedFixture(gateway);

it("answers a cursor from another epoch with a full download", async () => {
  const user = await gateway.createUser();
  const { cursor } = await user.pullAll();
  await gateway.get(OrganisationService).rotateEpoch(CLI_ACTOR);

  const page = await user.pullPage(cursor);

  expect(page.reset).toBe("restored");
  expect(page.changes.employees).toContainEqual(expect.objectContaining({ id: user.id }));
});

it("reports a restore when the cursor is ahead of the counters", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, ["first", "second"]);
  const { cursor } = await user.pullAll();
  await gateway.database
    .update(feedCounters)
    .set({ revision: 1 })
    .where(eq(feedCounters.feedId, user.id));

  expect((await user.pullPage(cursor)).reset).toBe("restored");
});

it.each([
  [29, null],
  [31, "expired"],
])("answers a cursor of %i days with reset %s", async (dayCount, expectedReset) => {
  const user = await gateway.createUser();
  const { cursor } = await user.pullAll();
  vi.setSystemTime(Date.now() + dayCount * 86_400_000);
  onTestFinished(() => void vi.useRealTimers());

  expect((await user.pullPage(cursor)).reset).toBe(expectedReset);
});

it("starts again from an unreadable cursor", async () => {
  const user = await gateway.createUser();

  expect((await user.pullPage("1.\u0000.x")).reset).toBe("expired");
});

it("finishes a download after old tombstones were purged", async () => {
  const user = await gateway.createUser();
  await feed.writeRows(user.id, ["kept"]);
  await feed.recordChanges(user.id, ["purged"], true);
  await gateway.database.update(feedEntries).set({ changedAt: sql`now() - interval '32 days'` });

  await gateway.get(SyncService).purgeTombstones();

  expect(await gateway.database.$count(feedEntries, eq(feedEntries.feedId, user.id))).toBe(1);
  expect(await user.pullPage()).toMatchObject({
    hasMore: false,
    changes: { notifications: [{ id: "kept" }] },
  });
});
