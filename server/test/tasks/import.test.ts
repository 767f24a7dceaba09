import { useGateway } from "../support/gateway.js";
import {
  buildImportedTask,
  createUsers,
  decideTask,
  getDaysAgo,
  importTasks,
  pullNotifications,
  pullTask,
} from "./task-actions.js";

const gateway = useGateway();

const buildResult = (performer: { id: string }, dayCount: number) => ({
  performerId: performer.id,
  result: "done",
  completedAt: getDaysAgo(dayCount),
});

it("replays past results with their dates", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const result = buildResult(first, 5);
  const createdAt = getDaysAgo(9);
  const task = buildImportedTask(author, [first, second], {
    routing: "sequential",
    createdAt,
    results: [result],
    readByIds: [second.id],
  });

  await importTasks(gateway, [task]).expect(200, { count: 1 });

  const { body } = await gateway.requestIntegration("get", `/integration/tasks/${task.id}`);
  expect(body.steps).toMatchObject([
    { ...result, receivedAt: createdAt },
    { performerId: second.id, receivedAt: result.completedAt, state: "inProgress" },
  ]);
});

it("leaves a known task as it is", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const task = buildImportedTask(author, [performer]);
  await importTasks(gateway, [task]).expect(200);
  await decideTask(performer, task.id, { result: "done" });

  await importTasks(gateway, [task]).expect(200);

  expect(await pullTask(author, task.id)).toMatchObject({
    state: "completed",
    steps: [{ result: "done" }],
  });
});

it("stores nothing from a batch with a result out of turn", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const invalidTask = buildImportedTask(author, [first, second], {
    routing: "sequential",
    results: [buildResult(second, 1)],
  });

  const response = await importTasks(gateway, [buildImportedTask(author, [first]), invalidTask]);

  expect(response.body).toMatchObject({
    status: 400,
    detail: expect.stringContaining(invalidTask.id),
  });
  expect((await author.pullAll()).changes.tasks).toEqual([]);
});

it("refuses a route that would wait for an inactive employee", async () => {
  const author = await gateway.createEmployee();
  const formerEmployee = await gateway.createEmployee({ active: false });

  const response = await importTasks(gateway, [
    buildImportedTask(author, [author, formerEmployee], { routing: "sequential" }),
  ]);

  expect(response.body.code).toBe("performer_inactive");
});

it("sends the author no notice about an old result", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const history = { createdAt: getDaysAgo(9), results: [buildResult(performer, 5)] };

  await importTasks(gateway, [buildImportedTask(author, [performer], history)]).expect(200);

  expect(await pullNotifications(author)).toEqual([]);
});

it("leaves work that finished over 90 days ago out of a full download", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const createdAt = getDaysAgo(200);
  const openTask = buildImportedTask(author, [performer], { createdAt });
  const finishedTask = buildImportedTask(author, [performer], {
    createdAt,
    results: [buildResult(performer, 91)],
  });
  await importTasks(gateway, [openTask, finishedTask]).expect(200);

  expect((await performer.pullAll()).changes).toMatchObject({
    tasks: [{ id: openTask.id }],
    assignments: [{ taskId: openTask.id }],
  });
});

it("imports 5,000 tasks in one batch", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const tasks = Array.from({ length: 5000 }, () => buildImportedTask(author, [performer]));

  await importTasks(gateway, tasks).expect(200);

  expect((await performer.pullAll()).changes.assignments).toHaveLength(5000);
});
