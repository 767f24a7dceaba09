import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { WebSocket } from "ws";

import { runBackgroundSync } from "@/features/notifications/run-background-sync";
import { GatewayPushChannel } from "@/platform/gateway-push-channel";
import type { PushChannelFactory } from "@/platform/push-channel";
import { systemClock } from "@/platform/system-clock";
import { createSyncClient } from "@/sync/sync-client";

import { FakePushChannel } from "../../dev/adapters/fake-push-channel";
import { createFakeAdapters } from "../fakes/fake-adapters";
import { mountApp } from "../support/mount-app";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

const SUBJECT = "Approve the lease";
const INSTRUCTION = "The rent changes in March.";

let gateway: TestGateway;

beforeAll(async () => {
  // A phone has a global WebSocket and Node 20 has none.
  Object.assign(globalThis, { WebSocket });
  gateway = await startTestGateway();
});

afterAll(() => gateway.stop());

async function startBackgroundedApp(createPushChannel: PushChannelFactory) {
  const [user, author] = await Promise.all([createEmployee(gateway), createEmployee(gateway)]);
  const app = await mountApp(gateway.url, {
    user,
    adapters: createFakeAdapters({ createPushChannel }),
  });
  await app.syncNow();
  AppState.currentState = "background";
  const { notifier } = app.adapters;

  async function createAssignment() {
    const id = randomUUID();
    await gateway.integration.putTasks([
      { id, authorId: author.id, subject: SUBJECT, body: INSTRUCTION, performerIds: [user.id] },
    ]);
    return (await gateway.integration.getTask(id)).steps[0]!.assignmentId;
  }

  async function tapOnlyNotification() {
    await waitFor(() => expect(notifier.shownNotifications).toMatchObject([{ body: SUBJECT }]));
    notifier.tapNotification(notifier.shownNotifications[0]!);
  }

  return { app, createAssignment, tapOnlyNotification };
}

it("opens the assignment from a message of the fake channel", async () => {
  const channel = new FakePushChannel();
  const { createAssignment, tapOnlyNotification } = await startBackgroundedApp(() => channel);

  channel.emitEvent("assignment", { refId: await createAssignment(), title: SUBJECT });
  await tapOnlyNotification();

  expect(await screen.findByText(INSTRUCTION)).toBeOnTheScreen();
});

it("opens the assignment from a message of the gateway's socket", async () => {
  const { createAssignment, tapOnlyNotification } = await startBackgroundedApp(
    (readConnection) => new GatewayPushChannel(systemClock, readConnection),
  );

  await createAssignment();
  await tapOnlyNotification();

  expect(await screen.findByText(INSTRUCTION)).toBeOnTheScreen();
});

it("opens the assignment on a cold start from a notification of background sync", async () => {
  const { app, createAssignment, tapOnlyNotification } = await startBackgroundedApp(
    () => new FakePushChannel(),
  );
  screen.unmount();
  await app.client.stopSync();
  await createAssignment();

  await runBackgroundSync({ client: createSyncClient(app.adapters), adapters: app.adapters });
  await tapOnlyNotification();
  await app.restart();

  expect(await screen.findByText(INSTRUCTION)).toBeOnTheScreen();
});

it("waits for an assignment whose notification is tapped before it has synced", async () => {
  const channel = new FakePushChannel();
  const { app, createAssignment, tapOnlyNotification } = await startBackgroundedApp(() => channel);
  app.proxy.setFault("unavailable", { route: /GET \/sync/ });
  const assignmentId = await createAssignment();
  channel.emitEvent("assignment", { refId: assignmentId, title: SUBJECT });
  await tapOnlyNotification();
  await waitFor(() =>
    expect(decodeURIComponent(app.getPathname())).toBe(`/assignment/${assignmentId}`),
  );
  // The failed sync has ended and set its retry timer once the screen says so.
  await screen.findByText("Not on this device yet");

  app.proxy.setFault(null);
  await app.advanceTime(30_000);

  expect(await screen.findByText(INSTRUCTION)).toBeOnTheScreen();
});
