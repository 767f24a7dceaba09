import { useGateway } from "../support/gateway.js";
import {
  abortTask,
  buildReadItem,
  createUsers,
  decideTask,
  getOpenAssignment,
  pullNotifications,
  startTask,
} from "../tasks/task-actions.js";

const gateway = useGateway();

const postNotice = (employeeIds: string[]) =>
  gateway
    .requestIntegration("put", "/integration/notices")
    .send({ notices: [{ id: "maintenance", employeeIds, title: "Maintenance" }] });

const READ_NOTICE_ITEM = {
  entity: "notification",
  op: "update",
  entityId: "maintenance",
  payload: { read: true },
};

it("notifies a performer of a new assignment", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const { id } = await getOpenAssignment(performer, await startTask(author, [performer]));

  expect(await pullNotifications(performer)).toMatchObject([
    { type: "assignment", refId: id, title: "Supply contract", actorId: author.id, read: false },
  ]);
});

it("marks that notification read with its assignment", async () => {
  const [author, performer] = await createUsers(gateway, 2);
  const { id } = await getOpenAssignment(performer, await startTask(author, [performer]));
  const { cursor } = await performer.pullAll();

  await performer.sendItem(buildReadItem(id)).expect(200);

  expect((await performer.pullAll(cursor)).changes.notifications).toMatchObject([{ read: true }]);
});

it.each([
  ["approved", "taskCompleted"],
  ["rejected", "taskRejected"],
  ["forwarded", "assignmentForwarded"],
])("notifies the author of result %s", async (result, event) => {
  const [author, performer, deputy] = await createUsers(gateway, 3);
  const taskId = await startTask(author, [performer]);

  await decideTask(performer, taskId, {
    result,
    comment: "See notes",
    forwardedToId: result === "forwarded" ? deputy.id : null,
  });

  expect(await pullNotifications(author)).toMatchObject([
    { type: "notice", event, refId: taskId, actorId: performer.id, body: "See notes" },
  ]);
});

it("notifies a performer of a withdrawn assignment", async () => {
  const [author, performer] = await createUsers(gateway, 2);

  await abortTask(author, await startTask(author, [performer])).expect(200);

  expect(await pullNotifications(performer)).toContainEqual(
    expect.objectContaining({ event: "assignmentWithdrawn", actorId: author.id }),
  );
});

it("keeps each recipient's own read mark when a notice is posted again", async () => {
  const [reader, colleague] = await createUsers(gateway, 2);
  await postNotice([reader.id, colleague.id]).expect(200);
  await reader.sendItem(READ_NOTICE_ITEM).expect(200);

  await postNotice([reader.id, colleague.id]).expect(200);

  expect(await pullNotifications(reader)).toMatchObject([{ event: "announcement", read: true }]);
  expect(await pullNotifications(colleague)).toMatchObject([{ read: false }]);
});

it("answers 404 to a read mark for another employee's notice", async () => {
  const [recipient, stranger] = await createUsers(gateway, 2);
  await postNotice([recipient.id]).expect(200);

  await stranger.sendItem(READ_NOTICE_ITEM).expect(404);
});

it("refuses a notice for an unknown employee", async () => {
  expect((await postNotice(["unknown"])).body).toMatchObject({
    status: 404,
    details: { employeeId: "unknown" },
  });
});

it("refuses a batch with more than 100,000 recipients", async () => {
  const response = await postNotice(Array.from({ length: 100_001 }, (_, index) => `e${index}`));

  expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining("100000") });
});
