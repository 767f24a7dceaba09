import { createSelector } from "@reduxjs/toolkit";

import { createSearchEntry, matchesSearchTerms, parseSearchQuery } from "@/lib/search-matching";
import { selectAccount } from "@/sync/session/account-slice";
import type { RootState } from "@/sync/store";
import type { LocalTask } from "@/sync/views/local-rows";
import { selectTasks } from "@/sync/views/row-selectors";

import type { TaskDraft } from "../task-drafts";
import { isActiveTask, isOverdueTask } from "../task-status";

export const TASK_FILTERS = ["active", "overdue", "drafts", "finished"] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

export type TaskEntry = LocalTask | TaskDraft;

/** The tasks that the user started, most recently changed first. */
export const selectOwnTasks = createSelector(
  [selectTasks, (state: RootState) => selectAccount(state)?.id],
  (tasks, userId) =>
    [...tasks.values()]
      .filter(({ authorId }) => authorId === userId)
      .sort((first, second) => (first.updatedAt > second.updatedAt ? -1 : 1)),
);

export function isDraft(entry: TaskEntry): entry is TaskDraft {
  return "values" in entry;
}

/** Matches the subject and the performers' names. */
export function searchEntries<Entry extends TaskEntry>(
  entries: Entry[],
  query: string,
  getName: (employeeId: string) => string,
): Entry[] {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return entries;
  return entries.filter((entry: TaskEntry) => {
    const { subject, performerIds } = isDraft(entry) ? entry.values : entry;
    return matchesSearchTerms(createSearchEntry([subject, ...performerIds.map(getName)]), terms);
  });
}

/** Active includes the drafts, so that a task is in view right after the editor closes. */
export function groupByFilter(
  drafts: TaskDraft[],
  tasks: LocalTask[],
  now: Date,
): Record<TaskFilter, TaskEntry[]> {
  return {
    active: [...drafts, ...tasks.filter(isActiveTask)],
    overdue: tasks.filter((task) => isOverdueTask(task, now)),
    drafts,
    finished: tasks.filter((task) => !isActiveTask(task)),
  };
}
