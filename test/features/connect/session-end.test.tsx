import { randomUUID } from "node:crypto";

import { fireEvent, screen } from "@testing-library/react-native";
import { Client } from "pg";
import { z } from "zod";

import { changePassword } from "@/api/generated/sdk.gen";
import { selectAccount } from "@/sync/session/account-slice";

import { addCleanup } from "../../support/cleanup";
import { submitConnectForm } from "../../support/connect-form";
import { mountApp } from "../../support/mount-app";
import {
  createEmployee,
  startTestGateway,
  type TestEmployee,
  type TestGateway,
} from "../../support/test-gateway";
import { buildTaskStart } from "../../sync/action-builders";
import { createTestDevice } from "../../sync/test-device";

const NEW_PASSWORD = "my own password";

let gateway: TestGateway;
let user: TestEmployee;

beforeAll(async () => {
  gateway = await startTestGateway();
});
beforeEach(async () => {
  user = await createEmployee(gateway);
});
afterAll(() => gateway.stop());

async function signInOtherDevice(password: string) {
  const device = await createTestDevice({ serverUrl: gateway.url, login: user.login, password });
  addCleanup(() => device.client.stopSync());
  return device;
}

async function submitPasswordChange(currentPassword: string) {
  fireEvent.changeText(await screen.findByLabelText("Current password"), currentPassword);
  fireEvent.changeText(screen.getByLabelText("New password"), NEW_PASSWORD);
  fireEvent.changeText(screen.getByLabelText("Repeat the new password"), NEW_PASSWORD);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

/** A password change revokes the sessions of the user's other devices. */
async function revokeSession() {
  const { client } = await signInOtherDevice(user.password);
  const body = { currentPassword: user.password, newPassword: NEW_PASSWORD };
  await client.callGateway(z.unknown(), (options) => changePassword({ ...options, body }));
}

async function wipeDevices() {
  const database = new Client(gateway.settings.DATABASE_URL);
  await database.connect();
  await database.query("UPDATE devices SET wiped_at = now() WHERE employee_id = $1", [user.id]);
  await database.end();
}

it("changes the password that the gateway accepts", async () => {
  await mountApp(gateway.url, { user, path: "/settings/password" });

  await submitPasswordChange(user.password);
  await screen.findByText("Password changed");

  expect(selectAccount((await signInOtherDevice(NEW_PASSWORD)).getState())?.id).toBe(user.id);
});

it("sends the work of a revoked session after a new sign-in", async () => {
  const app = await mountApp(gateway.url, { user, path: "/profile" });
  const taskId = randomUUID();
  await revokeSession();
  await app.client.outbox.enqueueActions([buildTaskStart(taskId, { performerIds: [user.id] })]);
  await screen.findByText("Waiting for you to sign in");

  fireEvent.press(screen.getByRole("button", { name: "Sync now" }));
  fireEvent.changeText(await screen.findByLabelText("Password"), NEW_PASSWORD);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  await screen.findByText("Everything is synced");
  expect(await gateway.integration.getTask(taskId)).toMatchObject({ authorId: user.id });
});

it("explains a wipe and then allows a new sign-in", async () => {
  const app = await mountApp(gateway.url, { user });
  await wipeDevices();

  await app.syncNow();
  expect(await screen.findByText(/administrator erased/)).toBeOnTheScreen();
  await submitConnectForm(app.proxy.url, user);

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
});
