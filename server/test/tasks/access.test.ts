import { useGateway } from "../support/gateway.js";
import {
  abortTask,
  buildDecisionItem,
  buildReadItem,
  buildTaskItem,
  createUsers,
  getOpenAssignment,
  startTask,
} from "./task-actions.js";

const gateway = useGateway();

it("sends a stranger nothing about a task", async () => {
  const [author, performer, stranger] = await createUsers(gateway, 3);
  await startTask(author, [performer]);

  expect((await stranger.pullAll()).changes).toMatchObject({
    tasks: [],
    assignments: [],
    notifications: [],
  });
});

it("sends an assignment to its performer only", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  await startTask(author, [performer]);

  expect((await author.pullAll()).changes.assignments).toEqual([]);
});

it.each([buildDecisionItem, buildReadItem])(
  "answers 404 to another participant's item %#",
  async (buildItem) => {
    const [author, performer, colleague] = await createUsers(gateway, 3);
    const { id } = await getOpenAssignment(
      performer,
      await startTask(author, [performer, colleague]),
    );

    await colleague.sendItem(buildItem(id)).expect(404);
  },
);

it("refuses a performer's abort", async () => {
  const [author, performer] = await createUsers(gateway, 2);

  await abortTask(performer, await startTask(author, [performer])).expect(403);
});

it("answers 404 to a stranger's abort", async () => {
  const [author, performer, stranger] = await createUsers(gateway, 3);

  await abortTask(stranger, await startTask(author, [performer])).expect(404);
});

it("answers 404 to a stranger's subtask", async () => {
  const [author, performer, stranger] = await createUsers(gateway, 3);
  const parentTaskId = await startTask(author, [performer]);

  await stranger.sendItem(buildTaskItem([author], { parentTaskId })).expect(404);
});

it("refuses a new task whose id is taken", async () => {
  const [author, performer, stranger] = await createUsers(gateway, 3);
  const entityId = await startTask(author, [performer]);

  const response = await stranger.sendItem({ ...buildTaskItem([stranger]), entityId });

  expect(response.body.code).toBe("id_conflict");
});

it("creates one task from a repeated item", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const item = { id: "repeated-task", ...buildTaskItem([performer]) };

  await Promise.all([author.sendItem(item).expect(200), author.sendItem(item).expect(200)]);

  expect((await performer.pullAll()).changes.assignments).toHaveLength(1);
});

it("refuses a task id that the back end could use later", async () => {
  const author = await gateway.createUser();

  const response = await author.sendItem({ ...buildTaskItem([author]), entityId: "task-1042" });

  expect(response.body).toMatchObject({ status: 400, details: { field: "entityId" } });
});
