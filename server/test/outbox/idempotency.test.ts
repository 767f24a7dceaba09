import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { AuditService } from "../../src/audit/audit.service.js";
import { auditEvents } from "../../src/audit/audit.tables.js";
import { OutboxService } from "../../src/outbox/outbox.service.js";
import { ProblemError } from "../../src/problems/problem-error.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();
const refusedIds = new Set<string>();

// The effect of this handler is one audit event, which the tests count.
beforeAll(() => {
  gateway.get(OutboxService).registerHandler("task", "update", async (context, caller, request) => {
    await gateway.get(AuditService).recordEvent(context.transaction, {
      actorType: "employee",
      actorId: caller.employeeId,
      action: "task.abort",
      targetType: "task",
      targetId: request.entityId,
    });
    if (refusedIds.has(request.id)) throw new ProblemError("task_finished", "refused by the test");
  });
});

function buildItem() {
  return {
    id: randomUUID(),
    entity: "task",
    op: "update",
    entityId: randomUUID(),
    payload: { state: "aborted" },
  };
}

function countEffects({ entityId }: { entityId: string }) {
  return gateway.database.$count(auditEvents, eq(auditEvents.targetId, entityId));
}

it("applies an item once when it arrives many times at once", async () => {
  const user = await gateway.createUser();
  const item = buildItem();

  const responses = await Promise.all(
    Array.from({ length: 12 }, () => user.sendItem(item).expect(200)),
  );

  expect(new Set(responses.map((response) => response.text)).size).toBe(1);
  expect(await countEffects(item)).toBe(1);
});

it("repeats the receipt even when the item would now be refused", async () => {
  const user = await gateway.createUser();
  const item = buildItem();
  const first = await user.sendItem(item).expect(200);
  refusedIds.add(item.id);

  const second = await user.sendItem(item);

  expect(second.body).toEqual(first.body);
});

it("stores nothing for a refused item, so it can be sent again", async () => {
  const user = await gateway.createUser();
  const item = buildItem();
  refusedIds.add(item.id);
  await user.sendItem(item).expect(409);
  refusedIds.delete(item.id);

  await user.sendItem(item).expect(200);

  expect(await countEffects(item)).toBe(1);
});

it("returns the receipt when an applied item is cancelled", async () => {
  const user = await gateway.createUser();
  const item = buildItem();
  const { body: receipt } = await user.sendItem(item);

  const response = await user.request("delete", `/outbox/${item.id}`);

  expect(response.body).toEqual({ receipt });
});

it("refuses an item that arrives after its cancellation", async () => {
  const user = await gateway.createUser();
  const item = buildItem();
  await user.request("delete", `/outbox/${item.id}`).expect(200, { receipt: null });

  const response = await user.sendItem(item);

  expect(response.body).toMatchObject({ status: 410, code: "item_cancelled" });
  expect(await countEffects(item)).toBe(0);
});

it("does not let one employee cancel another's item", async () => {
  const [owner, stranger] = [await gateway.createUser(), await gateway.createUser()];
  const item = buildItem();
  await stranger.request("delete", `/outbox/${item.id}`).expect(200);

  await owner.sendItem(item).expect(200);

  expect(await countEffects(item)).toBe(1);
});
