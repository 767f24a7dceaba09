import assert from "node:assert/strict";

import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectFailedItems } from "@/sync/outbox/outbox-selectors";
import type { RootState } from "@/sync/store";
import { selectAssignments, selectDocuments, selectTasks } from "@/sync/views/row-selectors";

import type { Device } from "../runtime/device";
import type { History } from "../runtime/history";
import type { ActionRecord } from "./action-log";

/** Guarantees 1 and 2 on one device. Runs after every command. */
export function checkDevice(history: History, device: Device) {
  const state = device.getState();
  if (state.syncStatus.loadPhase !== "loaded") return;
  const records = history.actionLog.listRecords(device);
  if (state.account === null) {
    assert(device.mayDeleteData, `Guarantee 1: ${device.image.name} lost its account`);
    for (const record of records) if (record.state !== "cancelled") record.state = "unacknowledged";
    return;
  }

  for (const record of records) {
    const { title } = record.action;
    const item = state.outbox.find((candidate) => candidate.title === title);
    // A kill or an error interrupted the removal, so either result is valid.
    if (record.state === "cancelling" && !device.isBusy)
      record.state = item || record.receipt ? "acknowledged" : "cancelled";
    if (item) checkItem(record, item);
    if (record.state !== "acknowledged") continue;
    assert(item ?? record.receipt, `Guarantee 1: ${title} is neither in the outbox nor applied`);
    if (selectFailedItems(state).length > 0 && item) continue;
    assert(isShown(history, state, record), `Guarantee 1: the screen does not show ${title}`);
  }
}

function checkItem({ state, receipt, action: { title } }: ActionRecord, item: OutboxItem) {
  assert.notEqual(state, "cancelled", `Guarantee 2: cancelled ${title} is in the outbox`);
  if (item.status === "confirmed") assert(receipt, `Guarantee 2: ${title} has no receipt`);
  if (item.status === "refused") assert(!receipt, `Guarantee 2: refused ${title} took effect`);
  if (item.status === "refused" || item.status === "exhausted")
    assert(item.lastError, `Guarantee 2: ${title} failed without a reason`);
}

/** False when the rows on the screen lack an effect that no later action can have reversed. */
function isShown({ model }: History, state: RootState, { action, receipt }: ActionRecord) {
  const { entityId: id } = action;
  const documents = selectDocuments(state);
  switch (action.entity) {
    case "assignment":
      return action.op === "update" || selectAssignments(state).get(id)?.state === "completed";
    case "task": {
      const task = selectTasks(state).get(id);
      return action.op === "create" ? task !== undefined : !receipt || task?.state === "aborted";
    }
    case "documentVersion":
    case "signature": {
      const document = documents.get(action.payload.documentId);
      const parts = document && [...document.versions, ...document.signatures];
      return parts?.some((part) => part.id === id) ?? true;
    }
    case "document": {
      const document = documents.get(id);
      if (action.op === "create") return document !== undefined || model.documents[id]?.deleted;
      if (action.op === "delete") return document?.deleted ?? true;
      if (!document || !receipt || state.outbox.some(({ entityId }) => entityId === id))
        return true;
      const stored = model.documents[id]!;
      return action.payload.changes.every(({ key, value }) =>
        key === null
          ? stored.name !== value || document.name === value
          : stored.fields[key] !== value || document.fields[key] === value,
      );
    }
    default:
      return true;
  }
}
