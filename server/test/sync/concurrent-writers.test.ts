import { sql } from "drizzle-orm";

import { ChangeFeed } from "../../src/feed/change-feed.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import { buildIds, useFeedFixture } from "./feed-fixture.js";

const gateway = useGateway();
const feed = useFeedFixture(gateway);

async function collectIds(user: TestUser, isWriting: () => boolean) {
  const receivedIds = new Set<string>();
  let cursor: string | undefined;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting();
    const page = await user.pullAll(cursor);
    for (const { id } of page.changes.notifications) receivedIds.add(id);
    cursor = page.cursor;
  }
  return receivedIds;
}

it("skips no change while 16 writers commit out of order", async () => {
  const users = [
    await gateway.createUser(),
    await gateway.createUser(),
    await gateway.createUser(),
  ];
  const employeeIds = users.map((user) => user.id);
  const idsByWriter = buildIds("writer", 16).map((writer) => buildIds(writer, 40));
  // Pauses each transaction between taking its revisions and committing, for a random time.
  await gateway.database.execute(sql`
    create function delay_commit() returns trigger language plpgsql
    as 'begin perform pg_sleep(random() * 0.002); return null; end';
    create trigger delay_commit after insert on feed_entries execute function delay_commit()`);
  let isWriting = true;
  const readers = users.map((user) => collectIds(user, () => isWriting));

  await Promise.all(
    idsByWriter.map(async (ids, writerIndex) => {
      const audiences = [employeeIds, employeeIds.toReversed(), "shared"] as const;
      for (const id of ids) {
        feed.storeRow(id);
        await gateway.get(ChangeFeed).runTransaction(async (context) => {
          context.recordChange({
            entity: "notifications",
            id,
            employeeIds: audiences[writerIndex % 3],
          });
        });
      }
    }),
  );
  isWriting = false;

  const expectedIds = new Set(idsByWriter.flat());
  expect(await Promise.all(readers)).toEqual([expectedIds, expectedIds, expectedIds]);
});

it("runs a transaction again after a deadlock", async () => {
  const lockInOrder = (firstKey: number, secondKey: number) =>
    gateway.get(ChangeFeed).runTransaction(async ({ transaction }) => {
      await transaction.execute(sql`select pg_advisory_xact_lock(${firstKey}), pg_sleep(0.3)`);
      await transaction.execute(sql`select pg_advisory_xact_lock(${secondKey})`);
      return firstKey;
    });

  const results = await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(results).toEqual([1, 2]);
});
