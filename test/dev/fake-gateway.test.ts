import { randomUUID } from "node:crypto";

import axios, { type AxiosInstance } from "axios";

import { zSyncPage } from "@/api/generated/zod.gen";

import { type FakeGateway, startFakeGateway } from "../../dev/fake-gateway/fake-gateway";
import { buildAssignment } from "../../dev/fake-gateway/row-builders";
import { buildSampleRows } from "../../dev/fake-gateway/sample-rows";

const assignment = buildAssignment();
const completion = {
  id: randomUUID(),
  entity: "assignment",
  op: "complete",
  entityId: assignment.id,
  createdAt: new Date().toISOString(),
  payload: { result: "done", comment: "Checked", forwardedToId: null, reviewedDocuments: [] },
};
const credentials = {
  login: "anna",
  password: "any password",
  newPassword: null,
  device: { id: "phone", platform: "ios", model: "Test phone", appVersion: "0.1.0" },
};

let gateway: FakeGateway;
let http: AxiosInstance;

beforeEach(async () => {
  gateway = await startFakeGateway({ rows: { assignments: [assignment] } });
  http = axios.create({ baseURL: gateway.url, validateStatus: null });
});

afterEach(() => gateway.stop());

it("serves its sample rows as a valid sync page", async () => {
  gateway.store.upsertRows(buildSampleRows(gateway.store));

  const { data } = await http.get("/sync");

  expect(zSyncPage.safeParse(data).error).toBeUndefined();
});

it("returns a stored completion with the next pull", async () => {
  const { cursor } = (await http.get("/sync")).data;

  await http.post("/outbox", completion);

  const { changes } = (await http.get("/sync", { params: { since: cursor } })).data;
  expect(changes).toMatchObject({ employees: [], assignments: [{ resultComment: "Checked" }] });
});

it("stores a repeated item once", async () => {
  await http.post("/outbox", completion);
  await http.post("/outbox", completion);

  expect(gateway.store.receivedItems).toHaveLength(1);
});

it("resets a device whose cursor comes from an earlier run", async () => {
  const { data } = await http.get("/sync", { params: { since: "earlier:9" } });

  expect(data).toMatchObject({ reset: "restored", changes: { assignments: [assignment] } });
});

it("serves a range of an uploaded file", async () => {
  await http.put("/files/one", Buffer.from("abcdef"));

  const response = await http.get("/files/one", { headers: { Range: "bytes=1-3" } });

  expect(response).toMatchObject({ status: 206, data: "bcd" });
});

it.each([
  ["401", "/auth/login", credentials, "wrong_credentials"],
  ["401", "/outbox", completion, "session_expired"],
  ["403", "/auth/login", credentials, "licence_exhausted"],
  ["403", "/outbox", completion, "no_rights"],
  ["409", "/outbox", completion, "already_completed"],
] as const)("in mode %s refuses POST %s", async (mode, path, body, code) => {
  gateway.switches.mode = mode;

  expect(await http.post(path, body)).toMatchObject({ status: Number(mode), data: { code } });
});

it("closes the connection in mode offline", async () => {
  gateway.switches.mode = "offline";

  await expect(http.get("/version")).rejects.toThrow("socket hang up");
});

it("outlasts a client's timeout in mode slow", async () => {
  Object.assign(gateway.switches, { mode: "slow", slowDelayMs: 500 });

  await expect(http.get("/version", { timeout: 20 })).rejects.toThrow("timeout");
});
