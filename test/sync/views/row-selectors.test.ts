import type { SyncChanges } from "@/api/generated";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { selectPendingCount } from "@/sync/outbox/outbox-selectors";
import { EMPTY_TABLES } from "@/sync/replica/replica-tables";
import { createSyncStore, type RootState } from "@/sync/store";
import { selectAssignments, selectDocuments, selectTasks } from "@/sync/views/row-selectors";

import { buildAssignment, buildDocument, buildTask } from "../../../dev/fake-gateway/row-builders";
import {
  buildCompletion,
  buildItem,
  buildNewVersion,
  buildReadMark,
  buildRename,
  buildServerSignature,
  buildTaskStart,
} from "../action-builders";

function buildState(rows: Partial<SyncChanges>, outbox: OutboxItem[]): RootState {
  const tables = Object.entries(rows).map(([entity, list]) => [
    entity,
    new Map(list.map((row) => [row.id, row])),
  ]);
  return {
    ...createSyncStore().getState(),
    outbox,
    replica: { ...EMPTY_TABLES, ...Object.fromEntries(tables) },
  };
}

const assignments = [buildAssignment({ id: "first" }), buildAssignment({ id: "second" })];

it("shows a queued decision with its comment", () => {
  const state = buildState({ assignments }, [
    buildItem(buildCompletion("first", { comment: "Checked" })),
  ]);

  expect(selectAssignments(state).get("first")).toMatchObject({
    state: "completed",
    result: "done",
    resultComment: "Checked",
  });
});

it("keeps the identity of rows that no item changes", () => {
  const state = buildState({ assignments }, [buildItem(buildCompletion("first"))]);

  expect(selectAssignments(state).get("second")).toBe(assignments[1]);
});

it("keeps the table's identity when only an item's attempts change", () => {
  const item = buildItem(buildCompletion("first"));
  const state = buildState({ assignments }, [item]);

  expect(selectAssignments({ ...state, outbox: [{ ...item, attempts: 1 }] })).toBe(
    selectAssignments(state),
  );
});

it("shows the assignment open again when its decision fails", () => {
  const state = buildState({ assignments }, [
    buildItem(buildCompletion("first"), { status: "refused" }),
  ]);

  expect(selectAssignments(state).get("first")?.state).toBe("new");
});

it("shows a sign assignment open again when its signature fails", () => {
  const items = [
    buildItem(buildServerSignature("first"), { status: "refused" }),
    buildItem(buildCompletion("first")),
  ];

  expect(selectAssignments(buildState({ assignments }, items)).get("first")?.state).toBe("new");
});

it("does not count a read mark as a pending change", () => {
  expect(selectPendingCount(buildState({ assignments }, [buildItem(buildReadMark("first"))]))).toBe(
    0,
  );
});

it("links a queued subtask to its queued parent", () => {
  const state = buildState({}, [
    buildItem(buildTaskStart("parent")),
    buildItem(buildTaskStart("child", { parentTaskId: "parent" })),
  ]);

  expect(selectTasks(state).get("child")).toMatchObject({
    state: "queued",
    ancestors: [{ id: "parent" }],
  });
  expect(selectTasks(state).get("parent")?.subtasks).toMatchObject([{ id: "child" }]);
});

it("shows the gateway's task when a pull overtakes the receipt", () => {
  const task = buildTask({ id: "task", state: "completed" });

  expect([
    ...selectTasks(buildState({ tasks: [task] }, [buildItem(buildTaskStart("task"))])).values(),
  ]).toEqual([task]);
});

it("keeps a failed version readable as the next version", () => {
  const state = buildState({ documents: [buildDocument({ id: "memo" })] }, [
    buildItem(buildNewVersion("memo"), { status: "exhausted" }),
  ]);

  expect(
    selectDocuments(state)
      .get("memo")
      ?.versions.map(({ number }) => number),
  ).toEqual([1, 2]);
});

it("shows an unsent field edit over a pulled value", () => {
  const state = buildState({ documents: [buildDocument({ id: "memo", name: "Theirs" })] }, [
    buildItem(buildRename("memo", "Old", "Mine")),
  ]);

  expect(selectDocuments(state).get("memo")?.name).toBe("Mine");
});

it("does not let a confirmed field edit hide a newer value", () => {
  const edit = buildItem(buildRename("memo", "Old", "Mine"), {
    status: "confirmed",
    serverId: "memo",
  });
  const state = buildState({ documents: [buildDocument({ id: "memo", name: "Newer" })] }, [edit]);

  expect(selectDocuments(state).get("memo")?.name).toBe("Newer");
});
