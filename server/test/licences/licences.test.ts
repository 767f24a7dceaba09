import { generateKeyPairSync } from "node:crypto";

import { CLI_ACTOR } from "../../src/audit/actor.js";
import { DevicesService } from "../../src/devices/devices.service.js";
import { devices } from "../../src/devices/devices.tables.js";
import { EmployeeAccessService } from "../../src/employees/employee-access.service.js";
import { LicencesService } from "../../src/licences/licences.service.js";
import { organisation } from "../../src/organisation/organisation.tables.js";
import { sessions } from "../../src/sessions/sessions.tables.js";
import { useGateway } from "../support/gateway.js";
import { issueLicence } from "../support/licence.js";

const gateway = useGateway();
const FOREIGN_KEY = generateKeyPairSync("ed25519").privateKey;

beforeEach(async () => {
  await gateway.database.delete(sessions);
  await gateway.database.delete(devices);
});

it("gives out no more seats than the licence has when all sign in at once", async () => {
  await gateway.installLicence({ seats: 3 });
  const employees = await Promise.all(Array.from({ length: 12 }, () => gateway.createEmployee()));

  const responses = await Promise.all(employees.map((employee) => gateway.requestSignIn(employee)));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
  expect(responses.filter(({ body }) => body.code === "licence_exhausted")).toHaveLength(9);
});

it("counts an employee's devices as one seat", async () => {
  await gateway.installLicence({ seats: 1 });
  const user = await gateway.createUser();

  await gateway.requestSignIn(user).expect(200);
});

it("gives a released seat to the next employee", async () => {
  await gateway.installLicence({ seats: 1 });
  const user = await gateway.createUser();

  await gateway.get(EmployeeAccessService).releaseSeat(user.id, CLI_ACTOR);

  await gateway.requestSignIn(await gateway.createEmployee()).expect(200);
});

it.each([
  ["no licence", async () => null],
  ["an expired licence", () => issueLicence({ expiresAt: "2020-01-01T00:00:00.000Z" })],
  ["a forged licence in the database", () => issueLicence({}, FOREIGN_KEY)],
])("refuses sign-in with %s", async (_state, getLicenceText) => {
  await gateway.database.update(organisation).set({ licenceText: await getLicenceText() });

  const response = await gateway.requestSignIn(await gateway.createEmployee());

  expect(response.body).toMatchObject({ status: 403, code: "licence_exhausted" });
});

it("refuses to install a licence signed with another key", async () => {
  const installation = gateway
    .get(LicencesService)
    .installLicence(await issueLicence({}, FOREIGN_KEY), CLI_ACTOR);

  await expect(installation).rejects.toMatchObject({ code: "invalid_licence" });
});

it("installs a licence that was saved with a byte order mark and CRLF", async () => {
  const text = `\uFEFF${await issueLicence({ organisation: "Вектор" })}\r\n`;

  await gateway.get(LicencesService).installLicence(text, CLI_ACTOR);

  expect((await gateway.request("get", "/version")).body.organisationName).toBe("Вектор");
});

it("assigns no more provider licences than the licence has", async () => {
  await gateway.installLicence({ providerLicences: 1 });
  const users = [
    await gateway.createUser(),
    await gateway.createUser(),
    await gateway.createUser(),
  ];

  await Promise.allSettled(
    users.map((user) =>
      gateway.get(DevicesService).setProviderLicence(user.deviceId, true, CLI_ACTOR),
    ),
  );

  const pages = await Promise.all(users.map((user) => user.pullPage()));
  expect(pages.filter((page) => page.deviceStatus.hasProviderLicence)).toHaveLength(1);
});
