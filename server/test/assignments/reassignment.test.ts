import { ReassignmentService } from "../../src/assignments/reassignment.service.js";
import { CLI_ACTOR } from "../../src/audit/actor.js";
import { useGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import {
  buildTaskItem,
  createUsers,
  decideTask,
  getOpenAssignment,
  pullNotifications,
  pullTask,
  startTask,
} from "../tasks/task-actions.js";

const gateway = useGateway();

function deactivateEmployees(...users: TestUser[]) {
  const employees = users.map(({ id, login, name }) => ({
    id,
    login,
    name,
    department: "Legal",
    active: false,
  }));
  return gateway
    .requestIntegration("put", "/integration/employees")
    .send({ employees })
    .expect(200);
}

const reassignWork = (employee: { id: string }, successor: { id: string }) =>
  gateway.get(ReassignmentService).reassignWork(CLI_ACTOR, employee.id, successor.id);

it("gives an open assignment to the successor", async () => {
  const [author, performer, successor] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [performer]);

  await reassignWork(performer, successor);

  expect((await pullTask(successor, taskId))?.steps).toMatchObject([
    { performerId: performer.id, state: "completed", result: null, forwardedToId: successor.id },
    { performerId: successor.id, state: "new", stepIndex: 0 },
  ]);
});

it("gives an unreached step to the successor and keeps a decided one", async () => {
  const [author, performer, colleague, successor] = await createUsers(gateway, 4);
  const taskId = await startTask(author, [performer, colleague, performer], {
    routing: "sequential",
  });
  await decideTask(performer, taskId);

  await reassignWork(performer, successor);

  expect((await pullTask(author, taskId))?.performerIds).toEqual([
    performer.id,
    colleague.id,
    successor.id,
  ]);
});

it("counts forwarded and unreached steps but not decided ones", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  await startTask(author, [author, performer], { routing: "sequential" });
  await decideTask(author, await startTask(author, [author]), {
    result: "forwarded",
    forwardedToId: performer.id,
  });
  await decideTask(performer, await startTask(author, [author, performer]));

  expect(await gateway.get(ReassignmentService).countWaitingTasks(performer.id)).toBe(2);
});

it("refuses an inactive successor", async () => {
  const performer = await gateway.createEmployee();
  const successor = await gateway.createEmployee({ active: false });

  await expect(reassignWork(performer, successor)).rejects.toMatchObject({
    code: "performer_inactive",
  });
});

it("returns the step of an employee whom the back end deactivates to the author", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer], { kind: "review" });

  await deactivateEmployees(performer);

  expect(await getOpenAssignment(author, taskId)).toMatchObject({ kind: "review" });
});

it.each(["approval", "sign"])(
  "aborts a task of kind %s whose performer is deactivated",
  async (kind) => {
    const [author, performer] = await createUsers(gateway, 2);
    const taskId = await startTask(author, [performer], { kind });

    await deactivateEmployees(performer);

    expect(await pullTask(author, taskId)).toMatchObject({ state: "aborted" });
  },
);

it("tells the author that a deactivation aborted the task", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer]);

  await deactivateEmployees(performer);

  expect(await pullNotifications(author)).toMatchObject([{ event: "taskAborted", refId: taskId }]);
});

it("aborts an approval whose author is the successor", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer]);

  await reassignWork(performer, author);

  expect(await pullTask(author, taskId)).toMatchObject({ state: "aborted" });
});

it("aborts the task when its author is deactivated too", async () => {
  const [author, performer, colleague] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [performer, colleague], { kind: "review" });

  await deactivateEmployees(author, performer);

  expect(await pullTask(colleague, taskId)).toMatchObject({ state: "aborted" });
});

it("leaves nothing with an employee who is deactivated while tasks start", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const starts = Array.from({ length: 12 }, () => author.sendItem(buildTaskItem([performer])));

  await Promise.all([...starts.slice(0, 6), deactivateEmployees(performer), ...starts.slice(6)]);

  expect(await gateway.get(ReassignmentService).countWaitingTasks(performer.id)).toBe(0);
});
