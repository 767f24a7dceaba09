import { normalizeText } from "@/lib/text-length";
import type { OutboxAction } from "@/sync/outbox/outbox-item";
import type { SyncClient } from "@/sync/sync-client";

import type { TaskValues } from "../task-drafts";
import { selectStartItem } from "../task-status";

/** A refused task is replaced where it stands in the outbox, so its subtasks still follow it. */
export async function startTask(client: SyncClient, id: string, values: TaskValues): Promise<void> {
  const payload = {
    ...values,
    subject: normalizeText(values.subject),
    body: normalizeText(values.body),
  };
  const action: OutboxAction = {
    entity: "task",
    op: "create",
    entityId: id,
    payload,
    title: payload.subject,
  };
  const refusedItem = selectStartItem(client.store.getState(), id);
  if (refusedItem) await client.outbox.replaceRefusedItem(refusedItem.id, action);
  else await client.outbox.enqueueActions([action]);
}
