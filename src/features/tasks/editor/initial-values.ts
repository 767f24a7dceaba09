import type { AttachmentRef } from "@/api/generated/types.gen";
import { LIMITS } from "@/api/limits";
import { selectAttachmentTitle } from "@/features/attachments/attachment-title";
import { normalizeText } from "@/lib/text-length";
import type { RootState } from "@/sync/store";
import { selectTasks } from "@/sync/views/row-selectors";

import {
  EMPTY_TASK_VALUES,
  taskDraftCollection,
  type TaskValues,
  taskValuesSchema,
} from "../task-drafts";
import { selectStartItem } from "../task-status";

/** `draftId` may also name a refused task. `sourceTaskId` is a task to start again. */
export type EditorParams = { draftId?: string; parentTaskId?: string; sourceTaskId?: string };

/** Ids are separated by commas, which no id contains. */
export type SendParams = { documentIds?: string; recordIds?: string };

export function selectEditorValues(state: RootState, params: EditorParams): TaskValues {
  const { draftId = "", sourceTaskId = "", parentTaskId = null } = params;
  const storedValues =
    taskDraftCollection.selectEntries(state).get(draftId)?.values ??
    selectStartItem(state, draftId)?.payload;
  if (storedValues) return storedValues;

  const source = selectTasks(state).get(sourceTaskId);
  if (!source) return { ...EMPTY_TASK_VALUES, parentTaskId };
  // A route from the back end may return to an employee, whom the editor lists once.
  const performerIds = [...new Set(source.performerIds)];
  return taskValuesSchema.parse({ ...source, performerIds, deadline: null });
}

function parseAttachments(kind: AttachmentRef["kind"], ids = ""): AttachmentRef[] {
  return [...new Set(ids.split(","))].filter(Boolean).map((refId) => ({ kind, refId }));
}

/** The subject starts as the cards' titles, cut to its limit. */
export function selectSendValues(state: RootState, params: SendParams): TaskValues {
  const attachmentRefs = [
    ...parseAttachments("document", params.documentIds),
    ...parseAttachments("record", params.recordIds),
  ];
  const titles = attachmentRefs.flatMap((ref) => selectAttachmentTitle(state, ref) ?? []);
  const subject = Array.from(normalizeText(titles.join(", ")))
    .slice(0, LIMITS.taskSubjectLength)
    .join("");
  return { ...EMPTY_TASK_VALUES, subject, attachmentRefs };
}
