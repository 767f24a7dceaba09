import { employees } from "../../src/employees/employees.tables.js";
import { useGateway } from "../support/gateway.js";
import {
  buildImportedTask,
  buildTaskItem,
  decideTask,
  importTasks,
  pullTask,
  startTask,
} from "./task-actions.js";

const gateway = useGateway();

const buildIds = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

beforeAll(async () => {
  const employeeRows = buildIds("employee", 201).map((id) => ({
    id,
    login: id,
    name: id,
    department: "Sales",
  }));
  await gateway.database.insert(employees).values(employeeRows);
  const records = buildIds("record", 101).map((id) => ({ id, directoryName: "Sites", title: id }));
  await gateway.requestIntegration("put", "/integration/records").send({ records }).expect(200);
});

describe.each([
  ["subject", 250, (count: number) => "😀".repeat(count)],
  ["body", 20_000, (count: number) => "😀".repeat(count)],
  ["performerIds", 200, (count: number) => buildIds("employee", count)],
  [
    "attachmentRefs",
    100,
    (count: number) => buildIds("record", count).map((refId) => ({ kind: "record", refId })),
  ],
])("%s", (field, limit, buildValue) => {
  it(`is accepted at ${limit}`, async () => {
    const author = await gateway.createUser();

    const taskId = await startTask(author, [author], { [field]: buildValue(limit) });

    expect(await pullTask(author, taskId)).toMatchObject({ [field]: buildValue(limit) });
  });

  it(`is refused past ${limit}`, async () => {
    const author = await gateway.createUser();

    const response = await author.sendItem(
      buildTaskItem([author], { [field]: buildValue(limit + 1) }),
    );

    expect(response.body).toMatchObject({ code: "limit_exceeded", details: { limit } });
  });
});

it.each([
  [4000, 200],
  [4001, 400],
])("answers a comment of %i code points with %i", async (length, status) => {
  const author = await gateway.createUser();
  const taskId = await startTask(author, [author]);

  expect((await decideTask(author, taskId, { comment: "😀".repeat(length) })).status).toBe(status);
});

it("accepts subtask depth 50 and refuses 51", async () => {
  const author = await gateway.createUser();
  const ids = buildIds("level", 50);
  const chain = ids.map((id, index) =>
    buildImportedTask(author, [author], { id, parentTaskId: ids[index - 1] }),
  );
  await importTasks(gateway, chain).expect(200);
  const parentTaskId = await startTask(author, [author], { parentTaskId: ids.at(-1) });

  const response = await author.sendItem(buildTaskItem([author], { parentTaskId }));

  expect(response.body).toMatchObject({ code: "limit_exceeded", details: { limit: 50 } });
});

it.each([
  [{ subject: "  " }, "invalid_request"],
  [{ performerIds: [] }, "invalid_request"],
  [{ performerIds: ["unknown"] }, "performer_inactive"],
  [{ attachmentRefs: [{ kind: "record", refId: "unknown" }] }, "attachment_unavailable"],
])("refuses a task with %j", async (overrides, code) => {
  const author = await gateway.createUser();

  expect((await author.sendItem(buildTaskItem([author], overrides))).body.code).toBe(code);
});

it("refuses a batch with more than 50,000 performers", async () => {
  const performers = buildIds("employee", 200).map((id) => ({ id }));
  const tasks = Array.from({ length: 251 }, () => buildImportedTask(performers[0], performers));

  const response = await importTasks(gateway, tasks);

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining("50000") });
});
