import { once } from "node:events";

import pg from "pg";

import { decodeSignals, SIGNAL_CHANNEL } from "../../src/feed/feed-signals.js";
import { useGateway } from "../support/gateway.js";
import { buildImportedTask, createUsers, importTasks, startTask } from "../tasks/task-actions.js";

const gateway = useGateway();

/** The pushes to `employeeId` that the commit of `write` announces to every instance. */
async function capturePushes(employeeId: string, write: () => Promise<unknown>) {
  const client = new pg.Client(gateway.environment.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`listen ${SIGNAL_CHANNEL}`);
  const [[{ payload }]] = await Promise.all([once(client, "notification"), write()]);
  return decodeSignals(payload)
    .filter(({ feedId }) => feedId === employeeId)
    .map(({ message }) => message);
}

it("pushes a new assignment to its performer", async () => {
  const [author, performer] = await createUsers(gateway, 2);

  const pushes = await capturePushes(performer.id, () => startTask(author, [performer]));

  const [{ id }] = (await performer.pullAll()).changes.assignments;
  expect(pushes).toEqual([
    { type: "assignment", notificationId: id, refId: id, title: "Supply contract" },
  ]);
});

it("sends one push for a batch of assignments", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const tasks = [1, 2, 3].map(() => buildImportedTask(author, [performer]));

  expect(await capturePushes(performer.id, () => importTasks(gateway, tasks))).toHaveLength(1);
});
