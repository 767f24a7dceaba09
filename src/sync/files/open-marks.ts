import type { OutboxAction } from "../outbox/outbox-item";
import type { LocalDocument } from "../views/local-rows";

/** Half of the 90 days after which the gateway drops the card of a document nobody opens. */
const MARK_RENEWAL_AGE_MS = 45 * 24 * 60 * 60 * 1000;

export function isOpenMarkDue({ serverId, lastOpenedAt }: LocalDocument, nowMs: number): boolean {
  if (serverId === null) return false;
  return lastOpenedAt === null || nowMs - Date.parse(lastOpenedAt) > MARK_RENEWAL_AGE_MS;
}

export function buildOpenMark({ id, name }: LocalDocument, nowMs: number): OutboxAction {
  const payload = { favourite: null, openedAt: new Date(nowMs).toISOString() };
  return { entity: "documentMark", op: "update", entityId: id, title: name, payload };
}
