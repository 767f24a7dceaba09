import { getQuickDeadline } from "@/features/tasks/editor/deadline-choices";
import { createTaskSchema } from "@/features/tasks/editor/task-schema";
import { EMPTY_TASK_VALUES, type TaskValues } from "@/features/tasks/task-drafts";
import { i18n } from "@/i18n";
import { createSyncClient } from "@/sync/sync-client";

import { buildDocument, buildEmployee } from "../../../dev/fake-gateway/row-builders";
import { createFakeAdapters } from "../../fakes/fake-adapters";

function listErrors(overrides: Partial<TaskValues>) {
  const emptyState = createSyncClient(createFakeAdapters()).store.getState();
  const replica = {
    ...emptyState.replica,
    employees: new Map([["former", buildEmployee({ active: false })]]),
    documents: new Map([["deleted", buildDocument({ deleted: true })]]),
  };
  const context = { t: i18n.getFixedT("en"), state: { ...emptyState, replica }, nowMs: 0 };
  const values = { ...EMPTY_TASK_VALUES, subject: "Check", performerIds: ["a"], ...overrides };
  const { error } = createTaskSchema(() => context).safeParse(values);
  return error?.issues.map(({ message }) => message) ?? [];
}

const buildIds = (length: number) => Array.from({ length }, (_, index) => `id-${index}`);
const buildRefs = (length: number) =>
  buildIds(length).map((refId) => ({ kind: "record" as const, refId }));

it("accepts values at their limits, counted in code points after trimming and NFC", () => {
  const values = {
    subject: ` ${"и\u0306".repeat(250)} `,
    body: "😀".repeat(20_000),
    performerIds: buildIds(200),
    attachmentRefs: buildRefs(100),
  };

  expect(listErrors(values)).toEqual([]);
});

it.each<[string, Partial<TaskValues>]>([
  ["Enter a subject", { subject: " \n" }],
  ["Use up to 20,000 characters. There are 20,001 now.", { body: "a".repeat(20_001) }],
  ["Choose up to 200 performers. There are 201 now.", { performerIds: buildIds(201) }],
  ["Attach up to 100 cards. There are 101 now.", { attachmentRefs: buildRefs(101) }],
  ["Nina Ford no longer works here. Choose someone else.", { performerIds: ["former"] }],
  ["Attach a document to sign", { kind: "sign", attachmentRefs: buildRefs(1) }],
  [
    "“Travel memo” was deleted. Remove it from the attachments.",
    { attachmentRefs: [{ kind: "document", refId: "deleted" }] },
  ],
])("reports: %s", (expectedMessage, values) => {
  expect(listErrors(values)).toEqual([expectedMessage]);
});

it("ends a quick deadline at 18:00", () => {
  expect(getQuickDeadline("nextWeek", new Date(2027, 0, 28, 20))).toEqual(new Date(2027, 1, 4, 18));
});

it("ends Today at midnight when it is chosen in the evening", () => {
  expect(getQuickDeadline("today", new Date(2027, 0, 11, 18))).toEqual(
    new Date(2027, 0, 11, 23, 59, 59),
  );
});
