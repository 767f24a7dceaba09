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

async function createChain() {
  const [director, manager, specialist, assistant] = await createUsers(gateway, 4);
  const rootId = await startTask(director, [manager], { subject: "Root" });
  const childId = await startTask(manager, [specialist], {
    subject: "Child",
    parentTaskId: rootId,
  });
  const leafId = await startTask(specialist, [assistant], { parentTaskId: childId });
  return { director, manager, specialist, assistant, rootId, childId, leafId };
}

it("shows only summaries of the ancestors, root first", async () => {
  const { director, manager, assistant, rootId, childId } = await createChain();

  const { tasks } = (await assistant.pullAll()).changes;

  expect(tasks.map(({ ancestors }) => ancestors)).toEqual([
    [
      { id: rootId, subject: "Root", authorId: director.id, state: "inProgress" },
      { id: childId, subject: "Child", authorId: manager.id, state: "inProgress" },
    ],
  ]);
});

it("leaves the parent's assignment open", async () => {
  const { manager, rootId } = await createChain();

  expect(await getOpenAssignment(manager, rootId)).toMatchObject({ state: "new" });
});

it("resends the parent when a subtask starts", async () => {
  const { director, manager, rootId } = await createChain();
  const { cursor } = await director.pullAll();

  await startTask(manager, [manager], { parentTaskId: rootId });

  expect((await pullTask(director, rootId, cursor))?.subtasks).toHaveLength(2);
});

it("resends the parent when a subtask finishes", async () => {
  const { director, specialist, rootId, childId } = await createChain();
  const { cursor } = await director.pullAll();

  await decideTask(specialist, childId);

  expect((await pullTask(director, rootId, cursor))?.subtasks).toMatchObject([
    { state: "completed" },
  ]);
});

it("resends every descendant when an ancestor finishes", async () => {
  const { director, assistant, rootId, leafId } = await createChain();
  const { cursor } = await assistant.pullAll();

  await abortTask(director, rootId).expect(200);

  expect((await pullTask(assistant, leafId, cursor))?.ancestors[0].state).toBe("aborted");
});
