import assert from "node:assert/strict";

import type { SyncPage } from "@/api/generated/types.gen";
import { SYNC_ENTITIES } from "@/sync/replica/replica-tables";

import type { Device } from "../runtime/device";
import type { History } from "../runtime/history";
import { parseBody } from "../runtime/http-exchange";
import { listIds } from "./check-exchange";
import { toDocumentModel } from "./gateway-model";
import { selectReadableRows } from "./gateway-rows";

/** Guarantees 2 and 3: the database holds each accepted action once, and no other. */
export async function checkGatewayState(history: History) {
  const { model } = history;
  const { documents, tasks, assignments } = await history.getGatewayRows();
  expect(Object.fromEntries(documents.map((row) => [row.id, toDocumentModel(row)]))).toEqual(
    model.documents,
  );
  expect(Object.fromEntries(tasks.map(({ id, subject }) => [id, subject]))).toEqual(
    model.subjectsByTaskId,
  );
  const decisions = assignments
    .filter(({ result }) => result !== null)
    .map(({ id, result, comment, forwardedToId }) => [id, { result, comment, forwardedToId }]);
  expect(Object.fromEntries(decisions)).toEqual(model.decisionsByAssignmentId);
  for (const { id, state } of tasks) {
    const isOpen = assignments.some((row) => row.taskId === id && row.state !== "completed");
    assert.equal(isOpen, state === "inProgress", `Task ${id} contradicts its assignments`);
    if (model.abortedTaskIds.has(id)) assert.equal(state, "aborted");
  }
  for (const { id, isRead } of assignments)
    assert(isRead || !model.readAssignmentIds.has(id), `The read mark of ${id} is lost`);
}

/** Guarantee 4: the replica equals a new full download, and both agree with the database. */
export async function checkReplica(history: History, device: Device) {
  const { model } = history;
  const { account, replica, outbox } = device.getState();
  const employeeId = account!.id;
  expect(outbox).toEqual([]);

  const headers = {
    Authorization: `Bearer ${await device.secureStorage.readValue("sessionToken")}`,
  };
  const request = { method: "GET", path: "/sync", headers };
  const { changes } = parseBody<SyncPage>(await history.deliverRequest(request, employeeId));
  for (const entity of SYNC_ENTITIES) {
    const expectedRows = Object.fromEntries(changes[entity].map((row) => [row.id, row]));
    expect({ [entity]: Object.fromEntries(replica[entity]) }).toEqual({ [entity]: expectedRows });
  }

  const readable = selectReadableRows(await history.getGatewayRows(), employeeId);
  expect(listIds(changes.tasks)).toEqual(listIds(readable.tasks));
  expect(listIds(changes.assignments)).toEqual(listIds(readable.assignments));
  for (const { id, isOrganisationWide } of readable.documents) {
    const favourite = model.favouritesByKey.get(`${employeeId} ${id}`) ?? false;
    // An organisation-wide document reaches only those who have opened it.
    if (isOrganisationWide && !favourite && !replica.documents.has(id)) continue;
    const { name, fields, versions } = model.documents[id]!;
    expect(replica.documents.get(id)).toMatchObject({ name, fields, versions, favourite });
  }
  for (const mark of model.readNotifications.filter((entry) => entry.employeeId === employeeId))
    assert(replica.notifications.get(mark.id)?.read, `The read mark of ${mark.id} is lost`);
}
