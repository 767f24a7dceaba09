import { selectAccount } from "../session/account-slice";
import type { SyncContext } from "../sync-context";
import { type OutboxAction, type OutboxItem, UNDO_PERIOD_MS, UNSENT_STATE } from "./outbox-item";
import { deleteItems, writeItems } from "./outbox-storage";

export type EnqueueOptions = { hasUndo?: boolean };

/** Resolves once every action is stored. When it rejects, none of them will be sent. */
export async function enqueueActions(
  context: SyncContext,
  actions: readonly OutboxAction[],
  { hasUndo = false }: EnqueueOptions = {},
): Promise<OutboxItem[]> {
  const { clock, random, crashReporter } = context.adapters;
  const identifiedActions = actions.map((action) => ({ ...action, id: random.createUuid() }));

  function buildItems(items: readonly OutboxItem[]): OutboxItem[] {
    if (selectAccount(context.store.getState()) === null)
      throw new Error("enqueueActions requires a signed-in account");
    const nowMs = clock.getTimeMs();
    const lastItem = items.at(-1);
    // createdAt strictly increases even when the clock is set back.
    const firstCreatedAtMs = Math.max(nowMs, lastItem ? Date.parse(lastItem.createdAt) + 1 : 0);
    const holdUntil = hasUndo ? new Date(nowMs + UNDO_PERIOD_MS).toISOString() : null;
    return identifiedActions.map((action, index) => ({
      ...action,
      ...UNSENT_STATE,
      holdUntil,
      createdAt: new Date(firstCreatedAtMs + index).toISOString(),
    }));
  }

  try {
    return await writeItems(context, buildItems);
  } catch (error) {
    // A part of the batch may be stored, and would be sent after the next start.
    await deleteItems(context, () => identifiedActions.map(({ id }) => id)).catch(
      (removalError: unknown) => crashReporter.reportError(removalError),
    );
    throw error;
  }
}
