import { useDeferredValue, useMemo, useState } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useAppSelector } from "@/state/app-state-provider";
import { useStoredValue } from "@/state/use-stored-value";
import { selectAssignments } from "@/sync/views/row-selectors";

import {
  EMPTY_SEARCH,
  type InboxFilter,
  type InboxSearch,
  searchAssignments,
  sortAssignments,
  type SortKey,
  splitByFilter,
} from "./inbox-rules";
import { activeSortKeyValue } from "./inbox-settings";

export type InboxView = {
  filter: InboxFilter;
  setFilter: (filter: InboxFilter) => void;
  sortKey: SortKey;
  setSortKey: (sortKey: SortKey) => void;
  /** Null while the search field is closed. */
  search: InboxSearch | null;
  setSearch: (search: InboxSearch | null) => void;
  assignmentsByFilter: Record<InboxFilter, Assignment[]>;
  /** Those of the current filter, sorted. */
  assignments: Assignment[];
};

export function useInboxView(): InboxView {
  const reportError = useReportError();
  const table = useAppSelector(selectAssignments);
  const [filter, setFilter] = useState<InboxFilter>("active");
  const [search, setSearch] = useState<InboxSearch | null>(null);
  const [activeSortKey, setActiveSortKey] = useStoredValue(activeSortKeyValue);
  const [doneSortKey, setDoneSortKey] = useState<SortKey>("completedAt");
  const sortKey = filter === "done" ? doneSortKey : activeSortKey;

  const deferredSearch = useDeferredValue(search ?? EMPTY_SEARCH);
  const assignmentsByFilter = useMemo(
    () => splitByFilter(searchAssignments(table.values(), deferredSearch)),
    [table, deferredSearch],
  );
  const assignments = useMemo(
    () => sortAssignments(assignmentsByFilter[filter], sortKey),
    [assignmentsByFilter, filter, sortKey],
  );

  /** Only completed assignments have a completion date, so that order opens Done. */
  function setSortKey(newSortKey: SortKey): void {
    if (newSortKey === "completedAt" || filter === "done") {
      setFilter("done");
      setDoneSortKey(newSortKey);
    } else {
      setActiveSortKey(newSortKey).catch(reportError);
    }
  }

  return {
    filter,
    setFilter,
    sortKey,
    setSortKey,
    search,
    setSearch,
    assignmentsByFilter,
    assignments,
  };
}
