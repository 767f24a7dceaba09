import type { SyncContext } from "../sync-context";
import { discardItem, type DiscardOutcome, undoItems } from "./cancel-items";
import { enqueueActions, type EnqueueOptions } from "./enqueue-actions";
import { isFailedItem, type OutboxAction, type OutboxItem, UNSENT_STATE } from "./outbox-item";
import { updateItem, writeItems } from "./outbox-storage";

/** Each method rejects when storage fails; the screen then shows the error and keeps the input. */
export type Outbox = {
  enqueueActions: (
    actions: readonly OutboxAction[],
    options?: EnqueueOptions,
  ) => Promise<OutboxItem[]>;
  /** Cancels unsent or refused items locally. Returns false when it is too late. */
  undoItems: (ids: readonly string[]) => Promise<boolean>;
  discardItem: (id: string) => Promise<DiscardOutcome>;
  retryItems: (ids: readonly string[]) => Promise<void>;
  /** Corrects a refused item in one write. It keeps its position before its dependants. */
  replaceRefusedItem: (id: string, action: OutboxAction) => Promise<void>;
};

export function createOutbox(context: SyncContext, onChange: () => void): Outbox {
  const { random } = context.adapters;

  async function notifyAfter<Result>(change: Promise<Result>): Promise<Result> {
    const result = await change;
    onChange();
    return result;
  }

  async function retryItems(ids: readonly string[]): Promise<void> {
    await writeItems(context, (items) =>
      items
        .filter((item) => ids.includes(item.id) && isFailedItem(item))
        .map((item) => ({
          ...item,
          status: "queued",
          attempts: 0,
          lastError: null,
          errorDetails: {},
          nextAttemptAt: null,
          // After a Discard whose answer was lost, the gateway refuses the old key for good.
          renewedKey: item.lastError === "item_cancelled" ? random.createUuid() : item.renewedKey,
        })),
    );
  }

  async function replaceRefusedItem(id: string, action: OutboxAction): Promise<void> {
    const replacement = await updateItem(context, id, ({ status, createdAt, sentAt }) => {
      if (status !== "refused")
        throw new Error(`Outbox item ${id} has status ${status}, not refused`);
      // Under the old key, a delayed copy of the refused request could confirm the correction.
      return { ...action, ...UNSENT_STATE, id, createdAt, sentAt, renewedKey: random.createUuid() };
    });
    if (replacement === undefined) throw new Error(`Outbox item ${id} does not exist`);
  }

  return {
    enqueueActions: (actions, options) => notifyAfter(enqueueActions(context, actions, options)),
    undoItems: (ids) => notifyAfter(undoItems(context, ids)),
    discardItem: (id) => notifyAfter(discardItem(context, id)),
    retryItems: (ids) => notifyAfter(retryItems(ids)),
    replaceRefusedItem: (id, action) => notifyAfter(replaceRefusedItem(id, action)),
  };
}
