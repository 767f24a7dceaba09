import { endOfDay } from "date-fns/endOfDay";

import type { Assignment, TaskKind } from "@/api/generated/types.gen";
import { isOverdue } from "@/features/assignments/deadline-rules";
import {
  createSearchEntry,
  matchesSearchTerms,
  parseSearchQuery,
  type SearchEntry,
} from "@/lib/search-matching";

export const INBOX_FILTERS = ["active", "new", "inProgress", "done"] as const;
export const SORT_KEYS = ["deadline", "receivedAt", "completedAt"] as const;
const GROUP_NAMES = ["today", "overdue", "later"] as const;

export type InboxFilter = (typeof INBOX_FILTERS)[number];
export type SortKey = (typeof SORT_KEYS)[number];
export type GroupName = (typeof GROUP_NAMES)[number];
export type InboxSearch = { query: string; kind: TaskKind | "all" };
type InboxGroup = { name: GroupName; assignments: Assignment[] };

export const EMPTY_SEARCH: InboxSearch = { query: "", kind: "all" };

/** Sorts after every ISO date. */
const NO_DEADLINE = "~";

const searchEntries = new WeakMap<Assignment, SearchEntry>();

function getSearchEntry(assignment: Assignment): SearchEntry {
  const cachedEntry = searchEntries.get(assignment);
  if (cachedEntry) return cachedEntry;
  const { subject, authorName, instruction } = assignment;
  const entry = createSearchEntry([subject, authorName, instruction]);
  searchEntries.set(assignment, entry);
  return entry;
}

/** Normalises the texts ahead of the first keystroke. */
export function prepareSearchEntries(assignments: readonly Assignment[]): void {
  for (const assignment of assignments) getSearchEntry(assignment);
}

export function searchAssignments(
  assignments: Iterable<Assignment>,
  { query, kind }: InboxSearch,
): Assignment[] {
  const terms = parseSearchQuery(query);
  return Array.from(assignments).filter(
    (assignment) =>
      (kind === "all" || assignment.kind === kind) &&
      (terms.length === 0 || matchesSearchTerms(getSearchEntry(assignment), terms)),
  );
}

export function splitByFilter(assignments: Assignment[]): Record<InboxFilter, Assignment[]> {
  const active = assignments.filter(({ state }) => state !== "completed");
  return {
    active,
    new: active.filter(({ state }) => state === "new"),
    inProgress: active.filter(({ state }) => state === "inProgress"),
    done: assignments.filter(({ state }) => state === "completed"),
  };
}

function compareTexts(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The nearest deadline or the newest date first. ISO strings in UTC sort in time order. */
export function sortAssignments(assignments: Assignment[], sortKey: SortKey): Assignment[] {
  const compareByKey = (first: Assignment, second: Assignment): number =>
    sortKey === "deadline"
      ? compareTexts(first.deadline ?? NO_DEADLINE, second.deadline ?? NO_DEADLINE)
      : compareTexts(second[sortKey] ?? "", first[sortKey] ?? "");
  return [...assignments].sort(
    (first, second) =>
      compareByKey(first, second) ||
      compareTexts(second.receivedAt, first.receivedAt) ||
      compareTexts(first.id, second.id),
  );
}

/** Keeps the order within each group, and leaves out empty groups. */
export function groupAssignments(assignments: Assignment[], now: Date): InboxGroup[] {
  const dayEnd = endOfDay(now).toISOString();
  const groups: Record<GroupName, Assignment[]> = { today: [], overdue: [], later: [] };
  for (const assignment of assignments) {
    if ((assignment.deadline ?? NO_DEADLINE) > dayEnd) groups.later.push(assignment);
    else groups[isOverdue(assignment, now) ? "overdue" : "today"].push(assignment);
  }
  return GROUP_NAMES.map((name) => ({ name, assignments: groups[name] })).filter(
    (group) => group.assignments.length > 0,
  );
}
