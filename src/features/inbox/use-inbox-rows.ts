import { useEffect, useMemo } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useAppSelector } from "@/state/app-state-provider";
import { selectAssignments, selectConfirmedAssignments } from "@/sync/views/row-selectors";

import {
  EMPTY_SEARCH,
  type InboxFilter,
  type InboxSearch,
  prepareSearchEntries,
  searchAssignments,
  sortAssignments,
  type SortKey,
  splitByFilter,
} from "./inbox-rules";

/**
 * The matches of each filter, in the order of `sortKey`. A queued item changes neither a deadline
 * nor a date of receipt, so only the confirmed table is sorted, and only when a pull changes it.
 */
export function useInboxRows(
  sortKey: Exclude<SortKey, "completedAt">,
  search: InboxSearch | null,
): Record<InboxFilter, Assignment[]> {
  const confirmedTable = useAppSelector(selectConfirmedAssignments);
  const table = useAppSelector(selectAssignments);
  const confirmedRows = useMemo(
    () => sortAssignments([...confirmedTable.values()], sortKey),
    [confirmedTable, sortKey],
  );
  const rows = useMemo(
    () => confirmedRows.map((row) => table.get(row.id) ?? row),
    [confirmedRows, table],
  );

  const isSearchOpen = search !== null;
  useEffect(() => {
    if (isSearchOpen) prepareSearchEntries(rows);
  }, [isSearchOpen, rows]);

  return useMemo(
    () => splitByFilter(searchAssignments(rows, search ?? EMPTY_SEARCH)),
    [rows, search],
  );
}
