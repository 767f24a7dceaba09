import { sql } from "drizzle-orm";

import { CLI_ACTOR } from "../../src/audit/actor.js";
import { DevicesService } from "../../src/devices/devices.service.js";
import { ChangeFeed } from "../../src/feed/change-feed.js";
import { openSocket, subscribeToEvents } from "../support/event-socket.js";
import { TestGateway, useGateway } from "../support/gateway.js";

const gateway = useGateway({ LOG_LEVEL: "silent" });

function buildPush(refId: string, title = "Approve the contract") {
  return { type: "assignment", notificationId: refId, refId, title } as const;
}

function sendPushes(employeeId: string, ...pushes: ReturnType<typeof buildPush>[]) {
  return gateway.get(ChangeFeed).runTransaction(async (context) => {
    for (const push of pushes) context.queuePush(employeeId, push);
  });
}

it("delivers a push to its employee alone, through another instance", async () => {
  const [user, stranger] = [await gateway.createUser(), await gateway.createUser()];
  const otherInstance = new TestGateway(gateway.environment);
  await otherInstance.start();
  onTestFinished(() => otherInstance.stop());
  const { messages } = await subscribeToEvents(otherInstance.url, user.token);

  await sendPushes(stranger.id, buildPush("theirs"));
  await sendPushes(user.id, buildPush("mine"));

  await expect.poll(() => messages).toEqual([buildPush("mine")]);
});

it("delivers more pushes than one NOTIFY payload holds", async () => {
  const user = await gateway.createUser();
  const { messages } = await subscribeToEvents(gateway.url, user.token);
  const pushes = Array.from({ length: 50 }, (_, index) => buildPush(`a${index}`, "😀".repeat(250)));

  await sendPushes(user.id, ...pushes);

  await expect.poll(() => messages).toEqual(pushes);
});

it("announces a change in the shared feed", async () => {
  const { messages } = await subscribeToEvents(gateway.url, (await gateway.createUser()).token);

  await gateway.createEmployee();

  await expect.poll(() => messages).toEqual([{ type: "change" }]);
});

it("closes the socket of a revoked device", async () => {
  const user = await gateway.createUser();
  const { closeCode } = await subscribeToEvents(gateway.url, user.token);

  await gateway.get(DevicesService).revokeDevice(user.deviceId, CLI_ACTOR);

  expect(await closeCode).toBe(4401);
});

it.each([
  ["an unknown token", JSON.stringify({ type: "authenticate", token: "unknown" }), 4401],
  ["text that is not JSON", "hello", 1008],
  ["an oversized message", "x".repeat(10_000), 1009],
])("closes a socket that sends %s", async (_input, message, expectedCode) => {
  const { closeCode } = await openSocket(gateway.url, message);

  expect(await closeCode).toBe(expectedCode);
});

it("asks devices to sync and pushes again after losing every database connection", async () => {
  const user = await gateway.createUser();
  const { messages } = await subscribeToEvents(gateway.url, user.token);

  await gateway.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
  await expect.poll(() => messages).toEqual([{ type: "change" }]);
  await sendPushes(user.id, buildPush("later"));

  await expect.poll(() => messages).toContainEqual(buildPush("later"));
});
