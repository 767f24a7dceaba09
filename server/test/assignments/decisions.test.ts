import { auditEvents } from "../../src/audit/audit.tables.js";
import { useGateway } from "../support/gateway.js";
import {
  buildDecisionItem,
  buildReadItem,
  createUsers,
  decideTask,
  getOpenAssignment,
  pullNotifications,
  startTask,
} from "../tasks/task-actions.js";

const gateway = useGateway();

async function createAssignment(overrides: object = {}) {
  const [author, performer] = await createUsers(gateway, 2);
  const taskId = await startTask(author, [performer], overrides);
  const { id } = await getOpenAssignment(performer, taskId);
  return { author, performer, taskId, id };
}

it.each([
  ["approval", { result: "done" }, "result"],
  ["review", { result: "approved" }, "result"],
  ["approval", { result: "rejected", comment: "  " }, "comment"],
  ["approval", { result: "forwarded" }, "forwardedToId"],
  ["approval", { result: "approved", forwardedToId: "someone" }, "forwardedToId"],
])("refuses on kind %s the decision %j", async (kind, decision, field) => {
  const { performer, id } = await createAssignment({ kind });

  const response = await performer.sendItem(buildDecisionItem(id, decision));

  expect(response.body).toMatchObject({ code: "invalid_request", details: { field } });
});

it("refuses a forward to an inactive employee", async () => {
  const { performer, taskId } = await createAssignment();
  const { id: employeeId } = await gateway.createEmployee({ active: false });

  const response = await decideTask(performer, taskId, {
    result: "forwarded",
    forwardedToId: employeeId,
  });

  expect(response.body).toMatchObject({ code: "performer_inactive", details: { employeeId } });
});

it("accepts one decision when two devices decide at once", async () => {
  const { performer, id } = await createAssignment();
  const tablet = await gateway.signIn(performer);

  const responses = await Promise.all([
    performer.sendItem(buildDecisionItem(id)),
    tablet.sendItem(buildDecisionItem(id, { result: "rejected", comment: "No" })),
  ]);

  const outcomes = responses.map(({ body }) => body.code ?? "accepted");
  expect(outcomes).toEqual(expect.arrayContaining(["accepted", "already_completed"]));
});

it("completes a task once when all performers decide at once", async () => {
  const [author, ...performers] = await createUsers(gateway, 7);
  const taskId = await startTask(author, performers);

  await Promise.all(performers.map((performer) => decideTask(performer, taskId)));

  expect(await pullNotifications(author)).toMatchObject([{ event: "taskCompleted" }]);
});

it("answers a repeated decision with its first receipt", async () => {
  const { performer, id } = await createAssignment();
  const item = { id: "repeated-decision", ...buildDecisionItem(id) };
  const { body: receipt } = await performer.sendItem(item).expect(200);

  await performer.sendItem(item).expect(200, receipt);
});

it("marks an opened assignment read and in progress", async () => {
  const { performer, taskId, id } = await createAssignment();

  await performer.sendItem(buildReadItem(id)).expect(200);

  expect(await getOpenAssignment(performer, taskId)).toMatchObject({
    isRead: true,
    state: "inProgress",
  });
});

it("keeps a completed assignment completed when a late read mark arrives", async () => {
  const { performer, taskId, id } = await createAssignment();
  await decideTask(performer, taskId);

  await performer.sendItem(buildReadItem(id)).expect(200);

  expect((await performer.pullAll()).changes.assignments).toMatchObject([{ state: "completed" }]);
});

it("records a decision in the audit log", async () => {
  const { performer, id } = await createAssignment();

  await performer.sendItem(buildDecisionItem(id)).expect(200);

  expect(await gateway.database.select().from(auditEvents)).toContainEqual(
    expect.objectContaining({ action: "assignment.complete", actorId: performer.id, targetId: id }),
  );
});
