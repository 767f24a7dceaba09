import assert from "node:assert/strict";

import { findDependants } from "@/sync/outbox/item-links";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectFailedItems, selectUnsyncedItems } from "@/sync/outbox/outbox-selectors";

import type { ActionRecord } from "../oracle/action-log";
import { type ActionContext, addTitle, type PrepareAction } from "./action-context";

/** The ids of the rows that do not exist, or cannot be completed, without `item`. */
function listProvidedIds(item: OutboxItem) {
  if (item.entity === "signature") return [item.entityId, item.payload.assignmentId];
  if (item.entity === "document" && item.op === "create")
    return [item.entityId, item.payload.versionId];
  return item.op === "create" ? [item.entityId] : [];
}

/** Only `targets` and the dependants that the Discard dialog names may leave the outbox. */
function startCancellation({ history, device, state }: ActionContext, targets: OutboxItem[]) {
  const items = new Set(targets);
  for (const dependant of targets.flatMap((item) => findDependants(state.outbox, item))) {
    if (items.has(dependant)) continue;
    const json = JSON.stringify([dependant.entityId, dependant.payload]);
    const isLinked = [...items].flatMap(listProvidedIds).some((id) => json.includes(`"${id}"`));
    assert(isLinked, `Guarantee 1: ${dependant.title} would be removed without a reason`);
    history.recordEvent("dependant of a cancelled item", device, dependant.title);
    items.add(dependant);
  }
  const records = [...items].map((item) => history.actionLog.getRecord(item));
  for (const record of records) record.state = "cancelling";
  return records;
}

function confirmCancellation(records: ActionRecord[]) {
  for (const record of records) {
    assert(!record.receipt, `Guarantee 2: cancelled ${record.action.title} had taken effect`);
    record.state = "cancelled";
  }
}

export const undo: PrepareAction = (context) => {
  const { history, device, state } = context;
  const ids = device.undoableItemIds;
  const targets = state.outbox.filter(({ id }) => ids.includes(id));
  if (targets.length === 0) return undefined;
  return async () => {
    device.undoableItemIds = [];
    const records = startCancellation(context, targets);
    const isUndone = await device.client.outbox.undoItems(ids);
    history.recordEvent(isUndone ? "outcome undone" : "outcome too late for Undo", device);
    if (isUndone) confirmCancellation(records);
  };
};

export async function discardItem(context: ActionContext, item: OutboxItem) {
  const { history, device } = context;
  const records = startCancellation(context, [item]);
  const outcome = await device.client.outbox.discardItem(item.id);
  // A wipe deleted the outbox meanwhile, and the dialog with it.
  if (device.getState().account === null) return;
  history.recordEvent(`outcome ${outcome}`, device, item.title);
  if (outcome === "discarded") confirmCancellation(records);
  else assert(records[0]!.receipt, `Guarantee 2: ${item.title} is reported as applied`);
}

function createDiscardAction(isCandidate: (item: OutboxItem) => boolean): PrepareAction {
  return (context) => {
    const item = context.chooseOne(selectUnsyncedItems(context.state).filter(isCandidate));
    return item && (() => discardItem(context, item));
  };
}

function createRetryAction(status: OutboxItem["status"]): PrepareAction {
  return ({ device, state }) => {
    const ids = state.outbox.filter((item) => item.status === status).map(({ id }) => id);
    return ids.length > 0 ? () => device.client.outbox.retryItems(ids) : undefined;
  };
}

export const discardUnsentItem = createDiscardAction(({ sentAt }) => sentAt === null);
export const discardRefusedItem = createDiscardAction(({ status }) => status === "refused");
export const discardSentItem = createDiscardAction(
  ({ sentAt, status }) => sentAt !== null && status !== "refused",
);
export const retryRefusedItems = createRetryAction("refused");
export const retryExhaustedItems = createRetryAction("exhausted");

/** The user keeps their own values after a field conflict. */
export const resolveConflict: PrepareAction = ({ history, device, state }) => {
  const item = selectFailedItems(state).find(({ lastError }) => lastError === "field_conflict");
  if (item?.entity !== "document" || item.op !== "update") return undefined;
  const changes = item.payload.changes.map((change) => {
    const conflict = item.errorDetails.conflicts?.find(({ key }) => key === change.key);
    return { ...change, baseValue: conflict?.serverValue ?? change.baseValue };
  });
  const { entity, op, entityId } = item;
  const action = addTitle(history, { entity, op, entityId, payload: { changes } });
  return async () => {
    history.actionLog.getRecord(item).state = "cancelling";
    const record = history.actionLog.addRecord(device, action);
    try {
      await device.client.outbox.replaceRefusedItem(item.id, action);
      record.state = "acknowledged";
    } catch (error) {
      if (device.getState().account !== null) throw error;
    }
  };
};
