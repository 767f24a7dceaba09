import { createSelector } from "@reduxjs/toolkit";
import { z } from "zod";

import type { CreateTaskRequest } from "@/api/generated/types.gen";
import { zAttachmentRef, zTaskKind, zTaskRouting } from "@/api/generated/zod.gen";
import { defineStoredCollection } from "@/sync/stored-values/definitions";
import type { SyncClient } from "@/sync/sync-client";
import { selectTasks } from "@/sync/views/row-selectors";

export type TaskValues = CreateTaskRequest["payload"];

/** `id` becomes the task's id when the draft is started. */
export type TaskDraft = { id: string; values: TaskValues; updatedAt: string };

export const EMPTY_TASK_VALUES: TaskValues = {
  parentTaskId: null,
  subject: "",
  body: "",
  kind: "simple",
  routing: "parallel",
  performerIds: [],
  deadline: null,
  attachmentRefs: [],
};

/** The shape without the rules, since a draft is stored however incomplete it is. */
export const taskValuesSchema = z.object({
  parentTaskId: z.string().nullable(),
  subject: z.string(),
  body: z.string(),
  kind: zTaskKind,
  routing: zTaskRouting,
  performerIds: z.array(z.string()),
  deadline: z.string().nullable(),
  attachmentRefs: z.array(zAttachmentRef),
});

export const taskDraftCollection = defineStoredCollection({
  key: "taskDrafts",
  schema: z.object({ values: taskValuesSchema, updatedAt: z.string() }),
});

/** A draft whose task exists is an unfinished correction, or was started just before a crash. */
export const selectTaskDrafts = createSelector(
  [taskDraftCollection.selectEntries, selectTasks],
  (entries, tasks): TaskDraft[] =>
    Array.from(entries, ([id, draft]) => ({ id, ...draft }))
      .filter(({ id }) => !tasks.has(id))
      .sort((first, second) => (first.updatedAt > second.updatedAt ? -1 : 1)),
);

/** Null or blank `values` remove the draft. */
export function writeTaskDraft(
  { storedValues }: SyncClient,
  { id, values, nowMs }: { id: string; values: TaskValues | null; nowMs: number },
): Promise<void> {
  if (values === null || isBlankDraft(values))
    return storedValues.removeEntry(taskDraftCollection, id);
  const updatedAt = new Date(nowMs).toISOString();
  return storedValues.setEntry(taskDraftCollection, id, { values, updatedAt });
}

function isBlankDraft({ subject, body, performerIds, attachmentRefs }: TaskValues): boolean {
  return `${subject}${body}`.trim() === "" && performerIds.length + attachmentRefs.length === 0;
}
