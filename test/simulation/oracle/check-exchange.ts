import assert from "node:assert/strict";

import type { OutboxRequest, Problem, Receipt, SyncPage } from "@/api/generated/types.gen";

import type { History } from "../runtime/history";
import {
  type HttpRequest,
  type HttpResponse,
  isItemRequest,
  parseBody,
} from "../runtime/http-exchange";
import { selectReadableRows } from "./gateway-rows";

type Exchange = { request: HttpRequest; response: HttpResponse; employeeId: string | null };

export async function checkExchange(history: History, exchange: Exchange) {
  const { request, response } = exchange;
  assert(response.status < 500, `The gateway answered ${request.path}: ${String(response.body)}`);
  if (response.status === 401) history.recordEvent(`refusal ${parseBody<Problem>(response).code}`);
  else if (isItemRequest(request)) await checkItemAnswer(history, exchange);
  else if (request.method === "GET" && response.status < 300)
    await checkReadAccess(history, exchange);
}

/** Guarantees 2 and 3. */
async function checkItemAnswer(history: History, { request, response, employeeId }: Exchange) {
  const body = parseBody<OutboxRequest>(request);
  const record = history.actionLog.findRecordByItemId(body.id);
  assert(record?.employeeId === employeeId, `Item ${body.id} is no action of ${employeeId}`);
  const { action } = record;

  if (record.receipt) {
    const message = `Guarantee 2: a repeat of ${action.title} got ${String(response.body)}`;
    assert.deepEqual(parseBody(response), record.receipt, message);
    return history.recordEvent("repeat of an applied item", undefined, action.title);
  }
  if (response.status !== 200) {
    record.refusalCount += 1;
    const { code } = parseBody<Problem>(response);
    assert.notEqual(code, "invalid_request", String(response.body));
    assert.notEqual(code, "file_missing", `Guarantee 1: the file of ${action.title} is lost`);
    return history.recordEvent(`refusal ${code}`, undefined, action.title);
  }

  assert.notEqual(record.state, "cancelled", `Guarantee 2: cancelled ${action.title} took effect`);
  expect({ ...body.payload, asExtraVersion: false }).toEqual({
    ...action.payload,
    asExtraVersion: false,
  });
  record.receipt = parseBody<Receipt>(response);
  history.recordEvent(`applied ${action.entity} ${action.op}`, undefined, action.title);

  if (body.entity === "documentVersion" && !body.payload.asExtraVersion) {
    const latestId = history.model.documents[body.payload.documentId]!.versions.at(-1)!.id;
    const message = `Guarantee 3: ${action.title} superseded ${latestId} without a conflict`;
    assert.equal(body.payload.baseVersionId, latestId, message);
  }
  if (body.entity === "documentMark" && body.payload.favourite !== null) {
    const { documents } = selectReadableRows(await history.getGatewayRows(), employeeId);
    if (documents.some(({ id }) => id === body.entityId))
      history.model.favouritesByKey.set(`${employeeId} ${body.entityId}`, body.payload.favourite);
  }
  history.model.applyAction(record);
}

/** Guarantee 5. */
async function checkReadAccess(history: History, { request, response, employeeId }: Exchange) {
  const [, route, pathId] = request.path.split(/[/?]/);
  const page = route === "sync" ? parseBody<SyncPage>(response) : null;
  if (page?.reset) history.recordEvent("full download after a reset");
  const readable = selectReadableRows(await history.getGatewayRows(), employeeId);
  const assertReadable = (id: string, readableIds: string[]) =>
    assert(readableIds.includes(id), `Guarantee 5: ${employeeId} received ${id} from /${route}`);

  if (route === "files") {
    const files = readable.documents.flatMap((row) => [...row.versions, ...row.signatures]);
    assertReadable(
      pathId!,
      files.map(({ hashSha256 }) => hashSha256),
    );
  }
  if (route === "documents") assertReadable(pathId!, listIds(readable.documents));
  if (!page) return;
  for (const entity of ["tasks", "assignments", "documents"] as const)
    for (const { id } of page.changes[entity]) assertReadable(id, listIds(readable[entity]));
  const referableIds = listIds([...readable.tasks, ...readable.assignments]);
  for (const { refKind, refId } of page.changes.notifications)
    if (refKind === "task" || refKind === "assignment") assertReadable(refId, referableIds);
  for (const { owner } of page.changes.certificates) assertReadable(owner, [employeeId!]);
}

export function listIds(rows: Iterable<{ id: string }>) {
  return [...rows].map(({ id }) => id).sort();
}
