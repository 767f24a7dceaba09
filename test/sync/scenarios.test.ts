import { randomUUID } from "node:crypto";

import { selectPendingCount } from "@/sync/outbox/outbox-selectors";
import { MANIFEST_KEY } from "@/sync/storage-keys";

import { buildDocument, buildEmployee } from "../../dev/fake-gateway/row-builders";
import { addCleanup } from "../support/cleanup";
import { startFaultProxy } from "../support/fault-proxy";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";
import { buildCompletion, buildTaskStart } from "./action-builders";
import { createSyncFixture } from "./sync-fixture";
import { createTestDevice } from "./test-device";

let gateway: TestGateway;

beforeAll(async () => {
  gateway = await startTestGateway();
}, 120_000);

afterAll(() => gateway.stop());

/** A device on the real gateway, whose user has three open approvals. */
async function createScenario({ pathPrefix = "" } = {}) {
  const [user, author] = await Promise.all([createEmployee(gateway), createEmployee(gateway)]);
  const tasks = ["Contract", "Invoice", "Order"].map((subject) => ({
    id: randomUUID(),
    authorId: author.id,
    subject,
    kind: "approval",
    performerIds: [user.id],
  }));
  await gateway.integration.putTasks(tasks);
  const proxy = await startFaultProxy(gateway.url, { pathPrefix });
  const credentials = { serverUrl: proxy.url, login: user.login, password: user.password };
  const device = await createTestDevice(credentials);
  addCleanup(() => device.client.stopSync().then(() => proxy.stop()));
  const assignments = [...device.getState().replica.assignments.values()];
  const approvals = assignments.map(({ id }) => buildCompletion(id, { result: "approved" }));
  const listSteps = async () =>
    (
      await Promise.all(assignments.map(({ taskId }) => gateway.integration.getTask(taskId)))
    ).flatMap(({ steps }) => steps);
  return { device, proxy, credentials, author, approvals, listSteps };
}

it("applies an approval and a new task once when both responses are lost", async () => {
  const { device, proxy, author, approvals, listSteps } = await createScenario();
  const taskId = randomUUID();
  const loseNextResponse = () =>
    proxy.setFault("dropResponse", { route: /POST \/outbox/, count: 1 });

  loseNextResponse();
  await device.submitActions(approvals[0]!);
  await device.client.requestSync("manual");
  loseNextResponse();
  await device.submitActions(buildTaskStart(taskId, { performerIds: [author.id] }));
  await device.client.requestSync("manual");

  expect(proxy.requestLog.filter((route) => route === "POST /outbox")).toHaveLength(4);
  expect((await listSteps()).map(({ result }) => result)).toEqual(["approved", null, null]);
  expect((await gateway.integration.getTask(taskId)).steps).toHaveLength(1);
  expect(device.listItems()).toEqual([]);
});

describe("when the token expires with three decisions queued", () => {
  async function createExpiredScenario() {
    const scenario = await createScenario();
    const { token } = await scenario.device.client.readConnection();
    await fetch(`${gateway.url}/auth/logout`, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}` },
    });
    await scenario.device.submitActions(...scenario.approvals);
    return scenario;
  }

  it("keeps them with their attempts unchanged and asks for sign-in", async () => {
    const { device } = await createExpiredScenario();

    expect(device.listItems()).toMatchObject(Array(3).fill({ status: "queued", attempts: 0 }));
    expect(device.getState().syncStatus.problem).toBe("sessionExpired");
  });

  it("sends them once and in order after sign-in", async () => {
    const { device, proxy, credentials, listSteps } = await createExpiredScenario();
    proxy.requestLog.length = 0;

    await device.client.signIn(credentials);
    await device.runSync();

    const completionTimes = (await listSteps()).map(({ completedAt }) =>
      Date.parse(completedAt ?? ""),
    );
    expect(completionTimes).toEqual(
      completionTimes.toSorted((first, second) => first - second).filter(Boolean),
    );
    expect(proxy.requestLog.filter((route) => route === "POST /outbox")).toHaveLength(3);
  });
});

it("keeps 10,000 employees, 5,000 cards and 60 queued decisions across a restart", async () => {
  const { device, proxy } = await createSyncFixture({
    employees: Array.from({ length: 10_000 }, () => buildEmployee()),
    documents: Array.from({ length: 5000 }, () => buildDocument()),
  });
  proxy.setFault("offline");
  await device.submitActions(...Array.from({ length: 60 }, () => buildCompletion(randomUUID())));
  const { replica, outbox } = device.getState();

  await device.restartApp();

  expect(selectPendingCount(device.getState())).toBe(60);
  expect(device.listItems()).toEqual(outbox);
  expect([...device.getState().replica.employees]).toEqual([...replica.employees]);
  expect([...device.getState().replica.documents]).toEqual([...replica.documents]);
});

it("leaves the assignment open when the decision cannot be stored", async () => {
  const { device, approvals } = await createScenario();
  device.adapters.storage.setWritesFailing(true);

  await expect(device.submitActions(approvals[0]!)).rejects.toThrow("Simulated write failure");

  expect(device.getAssignment(approvals[0]!.entityId)?.state).toBe("new");
});

it("skips a background sync without signing out when the token read throws", async () => {
  const { device, proxy } = await createScenario();
  device.adapters.secureStorage.setLocked(true);
  proxy.requestLog.length = 0;
  await device.restartApp();

  await device.client.requestSync("background");

  expect(proxy.requestLog).toEqual([]);
  expect(device.getState().account).not.toBeNull();
  expect(device.getState().syncStatus.problem).not.toBe("sessionExpired");
});

it("is offline and changes nothing when every route answers with an HTML page", async () => {
  const { device, proxy, approvals } = await createScenario();
  const { replica, account } = device.getState();
  const manifest = device.adapters.storage.values.get(MANIFEST_KEY);
  proxy.setFault("htmlPage");

  await device.submitActions(...approvals);

  expect(device.getState()).toMatchObject({
    replica,
    account,
    syncStatus: { connection: "offline", problem: null },
  });
  expect(device.adapters.storage.values.get(MANIFEST_KEY)).toBe(manifest);
  expect(device.listItems()).toMatchObject(Array(3).fill({ status: "queued", attempts: 0 }));
});

it("sends the outbox when the gateway answers on a network without internet", async () => {
  const { device, approvals, listSteps } = await createScenario();
  device.adapters.network.setConnected(false);

  await device.submitActions(...approvals);

  expect(await listSteps()).toMatchObject(Array(3).fill({ result: "approved" }));
});

it("keeps the subpath of a gateway behind a proxy", async () => {
  const { device, approvals, listSteps } = await createScenario({ pathPrefix: "/mobile" });

  await device.submitActions(...approvals);

  expect(await listSteps()).toMatchObject(Array(3).fill({ result: "approved" }));
  expect(device.listItems()).toEqual([]);
});
