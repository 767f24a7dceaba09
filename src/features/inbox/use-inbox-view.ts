import { useMemo, useState } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useStoredValue } from "@/state/use-stored-value";

import { type InboxFilter, type InboxSearch, sortAssignments, type SortKey } from "./inbox-rules";
import { activeSortKeyValue } from "./inbox-settings";
import { useInboxRows } from "./use-inbox-rows";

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
  const [filter, setFilter] = useState<InboxFilter>("active");
  const [search, setSearch] = useState<InboxSearch | null>(null);
  const [activeSortKey, setActiveSortKey] = useStoredValue(activeSortKeyValue);
  const [doneSortKey, setDoneSortKey] = useState<SortKey>("completedAt");
  const sortKey = filter === "done" ? doneSortKey : activeSortKey;

  const assignmentsByFilter = useInboxRows(activeSortKey, search);
  const assignments = useMemo(
    () =>
      filter === "done"
        ? sortAssignments(assignmentsByFilter.done, doneSortKey)
        : assignmentsByFilter[filter],
    [assignmentsByFilter, filter, doneSortKey],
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
