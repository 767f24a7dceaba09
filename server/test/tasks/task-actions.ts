import { randomUUID } from "node:crypto";

import type { TestGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";

export function createUsers(gateway: TestGateway, count: number) {
  return Promise.all(Array.from({ length: count }, () => gateway.createUser()));
}

export function buildTaskItem(performers: { id: string }[], overrides: object = {}) {
  const payload = {
    parentTaskId: null,
    subject: "Supply contract",
    body: "Check section 4.",
    kind: "approval",
    routing: "parallel",
    performerIds: performers.map(({ id }) => id),
    deadline: null,
    attachmentRefs: [],
    ...overrides,
  };
  return { entity: "task", op: "create", entityId: randomUUID(), payload };
}

export async function startTask(
  author: TestUser,
  performers: { id: string }[],
  overrides: object = {},
) {
  const item = buildTaskItem(performers, overrides);
  await author.sendItem(item).expect(200);
  return item.entityId;
}

export function abortTask(user: TestUser, taskId: string) {
  return user.sendItem({
    entity: "task",
    op: "update",
    entityId: taskId,
    payload: { state: "aborted" },
  });
}

export function buildDecisionItem(assignmentId: string, overrides: object = {}) {
  const payload = {
    result: "approved",
    comment: null,
    forwardedToId: null,
    reviewedDocuments: [],
    ...overrides,
  };
  return { entity: "assignment", op: "complete", entityId: assignmentId, payload };
}

export function buildReadItem(assignmentId: string) {
  return { entity: "assignment", op: "update", entityId: assignmentId, payload: { isRead: true } };
}

export async function getOpenAssignment(performer: TestUser, taskId: string) {
  const { assignments } = (await performer.pullAll()).changes;
  const assignment = assignments.find(
    (item) => item.taskId === taskId && item.state !== "completed",
  );
  assert(assignment, `employee ${performer.id} has no open assignment in task ${taskId}`);
  return assignment;
}

export async function decideTask(performer: TestUser, taskId: string, overrides: object = {}) {
  const { id } = await getOpenAssignment(performer, taskId);
  return performer.sendItem(buildDecisionItem(id, overrides));
}

export async function pullTask(user: TestUser, taskId: string, cursor?: string) {
  return (await user.pullAll(cursor)).changes.tasks.find(({ id }) => id === taskId);
}

export async function pullNotifications(user: TestUser) {
  return (await user.pullAll()).changes.notifications;
}

export function importTasks(gateway: TestGateway, tasks: object[]) {
  return gateway.requestIntegration("put", "/integration/tasks").send({ tasks });
}

export function buildImportedTask(
  author: { id: string },
  performers: { id: string }[],
  overrides: object = {},
) {
  const performerIds = performers.map(({ id }) => id);
  return { id: randomUUID(), authorId: author.id, subject: "Lease", performerIds, ...overrides };
}

export function getDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}
