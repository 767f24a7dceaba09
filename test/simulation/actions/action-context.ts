import type { OutboxAction } from "@/sync/outbox/outbox-item";
import type { RootState } from "@/sync/store";
import { selectDocuments } from "@/sync/views/row-selectors";

import type { ShownDocument } from "../oracle/action-log";
import type { Device } from "../runtime/device";
import type { History } from "../runtime/history";

export type ActionContext = {
  history: History;
  device: Device;
  state: RootState;
  /** Picks by the command's generated numbers. Returns undefined only for an empty list. */
  chooseOne: <Option>(options: readonly Option[]) => Option | undefined;
};

/** Returns the operation to start, or undefined when the device's screen does not offer it. */
export type PrepareAction = (context: ActionContext) => (() => Promise<unknown> | void) | undefined;

type SubmitOptions = { hasUndo?: boolean; shownDocuments?: ShownDocument[] };
type UntitledAction<Action = OutboxAction> = Action extends unknown ? Omit<Action, "title"> : never;

export function addTitle(history: History, action: UntitledAction): OutboxAction {
  return { ...action, title: history.createLabel(`${action.entity}.${action.op}`) };
}

/** Saves actions as a screen does, and records what the user is told. */
export async function submitActions(
  { history, device }: ActionContext,
  untitledActions: UntitledAction[],
  { hasUndo = false, shownDocuments }: SubmitOptions = {},
) {
  const actions = untitledActions.map((action) => addTitle(history, action));
  const records = actions.map((action) =>
    history.actionLog.addRecord(device, action, shownDocuments),
  );
  history.trace.push(...actions.map((action) => `  ${JSON.stringify(action).slice(0, 400)}`));
  try {
    const items = await device.client.outbox.enqueueActions(actions, { hasUndo });
    for (const record of records) record.state = "acknowledged";
    if (hasUndo) device.undoableItemIds = items.map(({ id }) => id);
  } catch (error) {
    for (const record of records) record.state = "cancelled";
    // A wipe that is under way removes the account before the write.
    if (device.getState().account !== null) throw error;
  }
}

/** Sorted, because the order of a table depends on when its rows arrived. */
export function listDocuments(state: RootState) {
  return [...selectDocuments(state).values()]
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => first.id.localeCompare(second.id));
}
