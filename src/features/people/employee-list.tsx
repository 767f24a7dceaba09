import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon";
import { createSelector } from "@reduxjs/toolkit";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { parseSearchQuery } from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectEmployees } from "@/sync/views/row-selectors";
import { EmptyState } from "@/ui/empty-state";
import { SearchBar } from "@/ui/search-bar";
import { SearchResults } from "@/ui/search-results";
import { SectionHeader } from "@/ui/section";
import { ListSkeleton } from "@/ui/skeleton";

import { EmployeeRow } from "./employee-row";
import { buildEmployeeIndex, searchEmployees } from "./employee-search";
import { useRecentEmployees } from "./use-recent-employees";

const selectEmployeeIndex = createSelector([selectEmployees], buildEmployeeIndex);

type EmployeeListProps = {
  /** Omitted in a single choice. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  onPress: (employeeId: string) => void;
};

export function EmployeeList({
  selectedIds,
  excludedIds = [],
  onPress,
}: EmployeeListProps): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const index = useAppSelector(selectEmployeeIndex);
  const { recentIds, addRecentId } = useRecentEmployees();
  // The order is fixed when the list opens, so that a row does not move when it is ticked.
  const [firstIds] = useState(() => [...(selectedIds ?? []), ...recentIds]);
  const [query, setQuery] = useState("");

  const terms = parseSearchQuery(query);
  const { recent, others } = searchEmployees(index, { terms, recentIds: firstIds, excludedIds });
  const hasHeaders = terms.length === 0 && recent.length > 0 && others.length > 0;
  const items = hasHeaders
    ? [t("people.recent"), ...recent, t("people.everyone"), ...others]
    : recent.concat(others);

  function chooseEmployee(id: string): void {
    if (!selectedIds?.includes(id)) addRecentId(id);
    onPress(id);
  }

  return (
    <>
      <SearchBar label={t("people.search")} value={query} onChangeText={setQuery} />
      <SearchResults
        queryKey={query}
        data={items}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}

        renderItem={({ item }) =>
          typeof item === "string" ? (
            <SectionHeader title={item} />
          ) : (
            <EmployeeRow
              employee={item}
              terms={terms}
              isChecked={selectedIds?.includes(item.id)}
              onPress={() => chooseEmployee(item.id)}
            />
          )
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              icon={UserGroupIcon}
              title={t("people.noMatches")}
              message={t(terms.length > 0 ? "people.noMatchesHint" : "people.emptyHint")}
            />
          ) : (
            <ListSkeleton />
          )
        }
      />
    </>
  );
}
