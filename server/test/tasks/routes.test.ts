import { useGateway } from "../support/gateway.js";
import {
  abortTask,
  createUsers,
  decideTask,
  getOpenAssignment,
  pullTask,
  startTask,
} from "./task-actions.js";

const gateway = useGateway();

it("gives the performer an assignment that carries the task's content", async () => {
  const [author, performer] = await createUsers(gateway, 2);

  const taskId = await startTask(author, [performer], { deadline: "2020-01-01T12:00:00+03:00" });

  expect(await getOpenAssignment(performer, taskId)).toMatchObject({
    kind: "approval",
    subject: "Supply contract",
    instruction: "Check section 4.",
    authorName: author.name,
    deadline: "2020-01-01T09:00:00.000Z",
    state: "new",
    isRead: false,
  });
});

it("completes a parallel task only after its last performer", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [first, second]);

  await decideTask(second, taskId);
  expect(await pullTask(author, taskId)).toMatchObject({ state: "inProgress" });

  await decideTask(first, taskId);
  expect(await pullTask(author, taskId)).toMatchObject({ state: "completed" });
});

it("shows a sequential task to a performer only when the route reaches them", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [first, second], { routing: "sequential" });
  expect(await pullTask(second, taskId)).toBeUndefined();

  await decideTask(first, taskId, { comment: "No objections" });

  expect((await pullTask(second, taskId))?.steps).toMatchObject([
    { performerId: first.id, stepIndex: 0, result: "approved", resultComment: "No objections" },
    { performerId: second.id, stepIndex: 1, state: "new" },
  ]);
});

it("continues a sequential route after the recipient of a forwarded step decides", async () => {
  const [author, first, deputy, second] = await createUsers(gateway, 4);
  const taskId = await startTask(author, [first, second], { routing: "sequential" });

  await decideTask(first, taskId, { result: "forwarded", forwardedToId: deputy.id });
  await decideTask(deputy, taskId);

  expect((await pullTask(author, taskId))?.steps).toMatchObject([
    { performerId: first.id, stepIndex: 0, result: "forwarded", forwardedToId: deputy.id },
    { performerId: deputy.id, stepIndex: 0, result: "approved" },
    { performerId: second.id, stepIndex: 1, result: null },
  ]);
});

it("ends a sequential route at a rejection", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [first, second], { routing: "sequential" });

  await decideTask(first, taskId, { result: "rejected", comment: "Too expensive" });

  expect(await pullTask(author, taskId)).toMatchObject({
    state: "completed",
    steps: [{ result: "rejected" }],
  });
});

it("withdraws the other open assignments at a rejection", async () => {
  const [author, first, second] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [first, second]);

  await decideTask(first, taskId, { result: "rejected", comment: "Too expensive" });

  expect((await second.pullAll()).changes.assignments).toMatchObject([
    { state: "completed", result: null },
  ]);
});

it("withdraws the open assignments of an aborted task", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer]);

  await abortTask(author, taskId).expect(200);

  expect(await pullTask(performer, taskId)).toMatchObject({
    state: "aborted",
    steps: [{ state: "completed", result: null }],
  });
});

it("refuses to abort a completed task", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer]);
  await decideTask(performer, taskId);

  expect((await abortTask(author, taskId)).body.code).toBe("task_finished");
});
