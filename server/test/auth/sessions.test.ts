import { eq, sql } from "drizzle-orm";

import { CLI_ACTOR } from "../../src/audit/actor.js";
import { DevicesService } from "../../src/devices/devices.service.js";
import { EmployeesService } from "../../src/employees/employees.service.js";
import { SessionsService } from "../../src/sessions/sessions.service.js";
import { sessions } from "../../src/sessions/sessions.tables.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";

const gateway = useGateway();

async function ageSession(user: TestUser, dayCount: number) {
  const age = sql`make_interval(days => ${dayCount})`;
  await gateway.database
    .update(sessions)
    .set({ renewedAt: sql`renewed_at - ${age}`, expiresAt: sql`expires_at - ${age}` })
    .where(eq(sessions.employeeId, user.id));
}

async function getSyncProblemCode(user: TestUser) {
  return (await user.request("get", "/sync")).body.code;
}

it.each<[string, (user: TestUser) => Promise<unknown>]>([
  ["sign-out", (user) => user.request("post", "/auth/logout").expect(204)],
  ["31 idle days", (user) => ageSession(user, 31)],
  ["revocation", (user) => gateway.get(DevicesService).revokeDevice(user.deviceId, CLI_ACTOR)],
  [
    "deactivation",
    (user) => gateway.get(EmployeesService).updateEmployee(user.id, { active: false }, CLI_ACTOR),
  ],
  ["a new sign-in on the device", (user) => gateway.signIn(user, user.deviceId)],
])("refuses a token after %s", async (_cause, endSession) => {
  const user = await gateway.createUser();

  await endSession(user);

  expect(await getSyncProblemCode(user)).toBe("session_expired");
});

it("extends a session that is in use", async () => {
  const user = await gateway.createUser();
  await ageSession(user, 20);
  await user.pullPage();

  await ageSession(user, 20);

  await user.request("get", "/sync").expect(200);
});

it("reports a wipe to a token that expired long ago, also after clean-up", async () => {
  const user = await gateway.createUser();
  await gateway.get(DevicesService).wipeDevice(user.deviceId, CLI_ACTOR);
  await ageSession(user, 1000);

  await gateway.get(SessionsService).purgeOldSessions();

  expect(await getSyncProblemCode(user)).toBe("device_wiped");
});

it("reports a wipe at sign-in whatever the password", async () => {
  const user = await gateway.createUser();
  await gateway.get(DevicesService).wipeDevice(user.deviceId, CLI_ACTOR);

  const response = await gateway.requestSignIn(
    { login: user.login, password: "guess" },
    user.deviceId,
  );

  expect(response.body.code).toBe("device_wiped");
});

it("lists a device with its last sync", async () => {
  const user = await gateway.createUser();
  await user.pullPage();

  const devices = await gateway.get(DevicesService).listDevices({ login: user.login });

  expect(devices).toMatchObject([
    { id: user.deviceId, isSignedIn: true, lastSyncAt: expect.any(Date) },
  ]);
});
