import { findDependants } from "@/sync/outbox/item-links";
import { isLocallyCancellable, type OutboxItem } from "@/sync/outbox/outbox-item";
import { selectFailedItem, selectRowItems } from "@/sync/outbox/outbox-selectors";
import { selectOutboxItems } from "@/sync/outbox/outbox-slice";
import type { RootState } from "@/sync/store";
import type { LocalDocument } from "@/sync/views/local-rows";

/** Why an action is unavailable; a key of `documents.restrictions`. */
export type Restriction = "formalized" | "obsolete" | "noRights" | "failedItem" | "inUse";

/** A refused item whose name or field values the user can correct in the form. */
export type CorrectableItem = Extract<OutboxItem, { entity: "document"; op: "create" | "update" }>;

export function getReadOnlyReason({ status, isFormalized }: LocalDocument): Restriction | null {
  if (status === "obsolete") return "obsolete";
  return isFormalized ? "formalized" : null;
}

export function getEditRestriction(document: LocalDocument): Restriction | null {
  return getReadOnlyReason(document) ?? (document.canEdit ? null : "noRights");
}

export function selectCorrectableItem(state: RootState, id: string): CorrectableItem | undefined {
  const item = selectFailedItem(state, "document", id);
  if (item?.entity !== "document" || item.op === "delete") return undefined;
  const isInvalid = item.lastError === "invalid_field_value" || item.lastError === "limit_exceeded";
  return item.status === "refused" && isInvalid ? item : undefined;
}

/** A new edit would wait behind a failed item, so that item has to be resolved first. */
export function selectFieldsRestriction(
  state: RootState,
  document: LocalDocument,
): Restriction | null {
  const isBlocked =
    selectFailedItem(state, "document", document.id) !== undefined &&
    selectCorrectableItem(state, document.id) === undefined;
  return getEditRestriction(document) ?? (isBlocked ? "failedItem" : null);
}

/** The item that creates the document, while the gateway has certainly not applied it. */
export function selectCancellableCreation(state: RootState, id: string): OutboxItem | undefined {
  return selectRowItems(state, "document", id).find(
    (item) => item.entity === "document" && item.op === "create" && isLocallyCancellable(item),
  );
}

/** Cancelling an unsent draft also cancels its dependants, which must not cost a task or signature. */
export function selectDeleteRestriction(state: RootState, id: string): Restriction | null {
  const creation = selectCancellableCreation(state, id);
  if (!creation) return selectFailedItem(state, "document", id) ? "failedItem" : null;
  const isInUse = findDependants(selectOutboxItems(state), creation).some(
    ({ entity }) => entity === "task" || entity === "signature",
  );
  return isInUse ? "inUse" : null;
}
