import { Injectable } from "@nestjs/common";
import { and, eq, sql } from "drizzle-orm";

import type { Caller } from "../auth/caller.js";
import { Database, type Executor } from "../database/database.js";
import { defineStatement } from "../database/prepared-statements.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import type { SignRequest } from "../signatures/signatures.schemas.js";
import type { CancelOutcome, Receipt } from "./outbox-item.schemas.js";
import type { OutboxRequest } from "./outbox.schemas.js";
import { outboxReceipts } from "./outbox.tables.js";

type ItemRequest = OutboxRequest | SignRequest;
type RequestOf<Entity, Op> = Extract<ItemRequest, { entity: Entity; op: Op }>;
type Handler<Request> = (context: WriteContext, caller: Caller, request: Request) => Promise<void>;
type ReceiptRow = typeof outboxReceipts.$inferSelect;

function isRequestOf<Entity extends string, Op extends string>(
  request: ItemRequest,
  entity: Entity,
  op: Op,
): request is RequestOf<Entity, Op> {
  return request.entity === entity && request.op === op;
}

function toReceipt({ itemId, serverId, receivedAt }: ReceiptRow): Receipt | null {
  return serverId === null ? null : { itemId, serverId, receivedAt: receivedAt.toISOString() };
}

const insertReceipt = defineStatement((executor) =>
  executor
    .insert(outboxReceipts)
    .values({
      employeeId: sql.placeholder("employeeId"),
      itemId: sql.placeholder("itemId"),
      serverId: sql.placeholder("serverId"),
      receivedAt: sql.placeholder("receivedAt"),
    })
    .onConflictDoNothing()
    .prepare("insert_receipt"),
);

/** Stores `row`, or returns the earlier row of its item, waiting for one that is in flight. */
async function claimItem(executor: Executor, row: ReceiptRow): Promise<ReceiptRow | undefined> {
  const { rowCount } = await insertReceipt(executor, row);
  if (rowCount === 1) return undefined;
  const [earlierRow] = await executor
    .select()
    .from(outboxReceipts)
    .where(
      and(eq(outboxReceipts.employeeId, row.employeeId), eq(outboxReceipts.itemId, row.itemId)),
    );
  return earlierRow;
}

@Injectable()
export class OutboxService {
  private readonly handlers = new Map<string, Handler<ItemRequest>>();

  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
  ) {}

  registerHandler<Entity extends ItemRequest["entity"], Op extends ItemRequest["op"]>(
    entity: Entity,
    op: Op,
    handleRequest: Handler<RequestOf<Entity, Op>>,
  ): void {
    this.handlers.set(`${entity} ${op}`, async (context, caller, request) => {
      if (isRequestOf(request, entity, op)) await handleRequest(context, caller, request);
    });
  }

  /** The effect, its feed entries and the receipt commit together. A refusal stores nothing. */
  applyItem(caller: Caller, request: ItemRequest): Promise<Receipt> {
    const { id: itemId, entityId: serverId, entity, op } = request;
    const handleRequest = this.handlers.get(`${entity} ${op}`);
    if (!handleRequest) throw new Error(`no handler is registered for entity ${entity}, op ${op}`);
    return this.changeFeed.runTransaction(async (context) => {
      const row = { employeeId: caller.employeeId, itemId, serverId, receivedAt: new Date() };
      const earlierRow = await claimItem(context.transaction, row);
      if (!earlierRow) await handleRequest(context, caller, request);
      const receipt = toReceipt(earlierRow ?? row);
      if (!receipt) throw new ProblemError("item_cancelled", `item ${itemId} was cancelled`);
      return receipt;
    }, "force_generic_plan");
  }

  async cancelItem({ employeeId }: Caller, itemId: string): Promise<CancelOutcome> {
    const row = { employeeId, itemId, serverId: null, receivedAt: new Date() };
    return { receipt: toReceipt((await claimItem(this.database, row)) ?? row) };
  }
}
