import type { Assignment } from "@/api/generated/types.gen";
import type { RootState } from "@/sync/store";
import { selectAssignments } from "@/sync/views/row-selectors";

import {
  groupAssignments,
  type InboxSearch,
  searchAssignments,
  sortAssignments,
  splitByFilter,
} from "./inbox-rules";
import { activeSortKeyValue, opensNextAssignmentValue } from "./inbox-settings";

type NextAssignmentQuery = {
  /** The row as it was before the decision. */
  decided: Assignment;
  search: InboxSearch;
  now: Date;
};

/** The active assignment after `decided` in Inbox order, or the first one. Null if the setting is off. */
export function findNextAssignmentId(
  state: RootState,
  { decided, search, now }: NextAssignmentQuery,
): string | null {
  if (!opensNextAssignmentValue.selectValue(state)) return null;
  const { active } = splitByFilter(searchAssignments(selectAssignments(state).values(), search));
  const sorted = sortAssignments([...active, decided], activeSortKeyValue.selectValue(state));
  const ordered = groupAssignments(sorted, now).flatMap(({ assignments }) => assignments);
  const next = ordered[(ordered.indexOf(decided) + 1) % ordered.length];
  return next === undefined || next === decided ? null : next.id;
}
