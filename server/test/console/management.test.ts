import { parse } from "csv-parse/sync";

import { ReassignmentService } from "../../src/assignments/reassignment.service.js";
import { EmployeesService } from "../../src/employees/employees.service.js";
import { useGateway } from "../support/gateway.js";
import { type ConsoleClient, openConsole } from "./console-client.js";

const gateway = useGateway({ SIGNING_KEY_ENCRYPTION_KEY: Buffer.alloc(32).toString("base64") });
let client: ConsoleClient;
beforeAll(async () => {
  client = await openConsole(gateway);
});

it("keeps a refused form's text, escaped, with the error beside its field", async () => {
  const { login } = await gateway.createEmployee();

  const { text } = await client.post("/console/employees/new", {
    login,
    name: '"><b>Anna',
    department: "",
  });

  expect(text).toContain('value="&quot;>&lt;b>Anna"');
  expect(text).toMatch(/id="login-note"[^>]*>Another employee has this login/);
});

it("finds an employee regardless of case, ё and word order", async () => {
  await gateway.createEmployee({ name: "Пётр Ёлкин (ИТ)" });

  const { text } = await client.get(
    `/console/employees?query=${encodeURIComponent("(ит) елкин ПЕТР")}`,
  );

  expect(text).toContain("Пётр Ёлкин (ИТ)");
});

async function createHandover() {
  const [author, performer, successor] = [
    await gateway.createEmployee(),
    await gateway.createEmployee(),
    await gateway.createEmployee(),
  ];
  await gateway
    .requestIntegration("put", "/integration/tasks")
    .send({
      tasks: [
        {
          id: `lease-${performer.id}`,
          authorId: author.id,
          subject: "Lease",
          performerIds: [performer.id],
        },
      ],
    })
    .expect(200);
  return { performer, successor };
}

it("gives a deactivated employee's assignments to the chosen successor", async () => {
  const { performer, successor } = await createHandover();

  await client.post(`/console/employees/${performer.id}/deactivate`, { login: successor.login });

  expect(await gateway.get(ReassignmentService).countWaitingTasks(successor.id)).toBe(1);
  await gateway.requestSignIn(performer).expect(401);
});

it("reassigns nothing when the deactivation fails", async () => {
  const { performer, successor } = await createHandover();
  gateway.get(EmployeesService).registerDeactivationHandler(async (_context, employeeIds) => {
    if (employeeIds.includes(performer.id)) throw new Error("injected failure");
  });

  await client.post(`/console/employees/${performer.id}/deactivate`, { login: successor.login });

  expect(await gateway.get(ReassignmentService).countWaitingTasks(performer.id)).toBe(1);
});

it("tells devices that app lock is required", async () => {
  const user = await gateway.createUser();

  await client.post("/console/app-lock?required=true");

  expect((await user.request("get", "/sync")).body.deviceStatus.isAppLockRequired).toBe(true);
});

it("issues a certificate from an authority created in the console", async () => {
  const user = await gateway.createUser();
  await client.post("/console/certificates/authorities/new", { name: "Northwind CA" });

  await client.post("/console/certificates/issue", { login: user.login });

  expect((await user.pullAll()).changes.certificates).toMatchObject([
    { issuer: "Northwind CA", location: "server" },
  ]);
});

it("saves a document type without its blank rows", async () => {
  const user = await gateway.createUser();

  await client.post("/console/document-types/new", {
    name: "Lease",
    "fields.0.label": "",
    "fields.1.label": "Landlord",
    "fields.1.kind": "record:Partners",
    "fields.1.isRequired": "on",
  });

  expect((await user.pullAll()).changes.documentTypes).toMatchObject([
    {
      name: "Lease",
      fields: [{ key: "Landlord", kind: "record", directoryName: "Partners", isRequired: true }],
    },
  ]);
});

it("saves a record without its empty fields", async () => {
  const user = await gateway.createUser();

  await client.post("/console/directories/new", {
    directoryName: "Partners",
    title: "Acme",
    "fields.0.name": "City",
    "fields.0.value": "Perm",
    "fields.1.name": "Phone",
    "fields.1.value": "",
  });

  expect((await user.pullAll()).changes.records.map(({ fields }) => fields)).toEqual([
    { City: "Perm" },
  ]);
});

it.each([
  ["=1+1", "'=1+1"],
  ["+7 900", "'+7 900"],
  ["-2", "'-2"],
  ["@SUM(A1)", "'@SUM(A1)"],
  ["Anna;=1+1", "Anna;'=1+1"],
])("exports the name %s as text", async (name, expected) => {
  const { login } = await gateway.createUser({ name });

  const { text } = await client.get(`/console/audit/export?login=${login}&action=session.signIn`);

  expect(parse(text, { bom: true, columns: true })).toMatchObject([{ Who: expected }]);
});

it("leaves events outside the chosen dates out of the export", async () => {
  const { text } = await client.get("/console/audit/export?to=2001-01-01");

  expect(parse(text, { bom: true, columns: true })).toEqual([]);
});

it("sorts Ё with Е in the list of employees", async () => {
  for (const name of ["Жуков Sorted", "Ёжиков Sorted", "Белова Sorted"])
    await gateway.createEmployee({ name });

  const { text } = await client.get("/console/employees?query=sorted");

  expect(text).toMatch(/Белова.*Ёжиков.*Жуков/);
});

it("finds a wipe under its owner's login", async () => {
  const { login, deviceId } = await gateway.createUser({ name: "Anna" });
  await client.post(`/console/devices/${deviceId}/wipe`);

  const { text } = await client.get(`/console/audit/export?login=${login}&action=device.wipe`);

  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    { Subject: expect.stringMatching(/Anna$/) },
  ]);
});
