import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { isFailedItem, type OutboxItem } from "../outbox/outbox-item";
import { selectOutboxItems } from "../outbox/outbox-slice";
import { LayeredMap } from "../replica/layered-map";
import type { Table } from "../replica/replica-tables";
import type { RootState } from "../store";
import { applyAssignmentItem } from "./apply-assignment-item";
import { applyDocumentItem } from "./apply-document-item";
import { applyTaskItem } from "./apply-task-item";
import { type LocalDocument, type LocalTask, updateRow } from "./local-rows";

/** What the screens show: the replica with the outbox applied. Untouched rows keep their identity. */

/** The default memoiser would keep every past table alive for as long as one of its inputs is. */
const KEEP_LAST_RESULT = { memoize: lruMemoize, argsMemoize: lruMemoize };

/**
 * A failed item no longer applies, unless it holds content that exists nowhere else. A failed
 * signature also opens its assignment again, because the completion cannot be sent without it.
 */
function listAppliedItems(items: readonly OutboxItem[]): OutboxItem[] {
  const unsignedAssignmentIds = new Set(
    items
      .filter(isFailedItem)
      .map((item) => item.entity === "signature" && item.payload.assignmentId),
  );
  return items.filter((item) => {
    if (isFailedItem(item)) return item.op === "create" && item.entity !== "signature";
    return item.op !== "complete" || !unsignedAssignmentIds.has(item.entityId);
  });
}

/** The result keeps its identity while only attempts and other delivery state change. */
function createItemSelector(
  entities: readonly OutboxItem["entity"][],
): (state: RootState) => readonly OutboxItem[] {
  return createSelector(
    [selectOutboxItems],
    (items) => listAppliedItems(items).filter(({ entity }) => entities.includes(entity)),
    {
      ...KEEP_LAST_RESULT,
      memoizeOptions: { resultEqualityCheck: haveSameEffect },
    },
  );
}

function haveSameEffect(first: readonly OutboxItem[], second: readonly OutboxItem[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ payload, serverId }, index) =>
        payload === second[index]?.payload && serverId === second[index]?.serverId,
    )
  );
}

function applyItems<Row>(
  table: ReadonlyMap<string, Row>,
  items: readonly OutboxItem[],
  applyItem: (rows: LayeredMap<Row>, item: OutboxItem) => void,
): ReadonlyMap<string, Row> {
  if (items.length === 0) return table;
  const rows = new LayeredMap(table);
  for (const item of items) applyItem(rows, item);
  return rows;
}

const selectUserId = (state: RootState): string => state.account?.id ?? "";
export const selectConfirmedAssignments = (state: RootState): Table<"assignments"> =>
  state.replica.assignments;

export const selectEmployees = (state: RootState): Table<"employees"> => state.replica.employees;
export const selectRecords = (state: RootState): Table<"records"> => state.replica.records;
export const selectDocumentTypes = (state: RootState): Table<"documentTypes"> =>
  state.replica.documentTypes;
export const selectCertificates = (state: RootState): Table<"certificates"> =>
  state.replica.certificates;

export const selectAssignments = createSelector(
  [selectConfirmedAssignments, createItemSelector(["assignment"])],
  (assignments, items) => applyItems(assignments, items, applyAssignmentItem),
  KEEP_LAST_RESULT,
);

export const selectTasks = createSelector(
  [
    (state: RootState) => state.replica.tasks,
    createItemSelector(["task", "assignment"]),
    selectConfirmedAssignments,
    selectUserId,
  ],
  (tasks, items, assignments, userId) =>
    applyItems<LocalTask>(tasks, items, (rows, item) =>
      applyTaskItem(rows, item, { userId, assignments }),
    ),
  KEEP_LAST_RESULT,
);

/** Includes rows with `deleted` set, which lists leave out. */
export const selectDocuments = createSelector(
  [
    (state: RootState) => state.replica.documents,
    createItemSelector(["document", "documentVersion", "documentMark", "signature"]),
    selectUserId,
  ],
  (documents, items, userId) =>
    applyItems<LocalDocument>(documents, items, (rows, item) =>
      applyDocumentItem(rows, item, userId),
    ),
  KEEP_LAST_RESULT,
);

export const selectNotifications = createSelector(
  [(state: RootState) => state.replica.notifications, createItemSelector(["notification"])],
  (notifications, items) =>
    applyItems(notifications, items, (rows, { entityId }) =>
      updateRow(rows, entityId, (row) => ({ ...row, read: true })),
    ),
  KEEP_LAST_RESULT,
);
