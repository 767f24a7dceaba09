import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";

import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useLastSyncText } from "@/features/sync-status/use-last-sync-text";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { FilterChips } from "@/ui/filter-chips";
import { FloatingButton } from "@/ui/floating-button";
import { TabHeader } from "@/ui/headers";
import { IconButton } from "@/ui/icon-button";
import { Screen } from "@/ui/screen";
import { SearchBar } from "@/ui/search-bar";
import { ListSkeleton } from "@/ui/skeleton";

import { selectTaskDrafts } from "../task-drafts";
import {
  groupByFilter,
  searchEntries,
  selectOwnTasks,
  TASK_FILTERS,
  type TaskFilter,
} from "./task-filters";
import { TaskList } from "./task-list";

type TaskListPaneProps = { highlightedId: string | null; onOpen: (taskId: string) => void };

export function TaskListPane(listProps: TaskListPaneProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const getName = useEmployeeNames();
  const lastSyncText = useLastSyncText();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const [filter, setFilter] = useState<TaskFilter>("active");
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const query = useDeferredValue(searchText ?? "");
  const drafts = searchEntries(useAppSelector(selectTaskDrafts), query, getName);
  const tasks = searchEntries(useAppSelector(selectOwnTasks), query, getName);
  const groups = groupByFilter(drafts, tasks, now);

  return (
    <Screen>
      <TabHeader
        title={t("shell.tabs.tasks")}
        subtitle={lastSyncText}
        actions={
          <IconButton
            icon={isSearching ? Cancel01Icon : Search01Icon}
            label={t(isSearching ? "tasks.list.closeSearch" : "tasks.list.openSearch")}
            onPress={() => setSearchText(isSearching ? null : "")}
          />
        }
      />
      {isSearching && (
        <SearchBar
          autoFocus
          label={t("tasks.list.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FilterChips
        label={t("tasks.list.filter")}
        options={TASK_FILTERS.map((value) => ({
          value,
          label: t(`tasks.filters.${value}`),
          count: value === "finished" && query === "" ? 0 : groups[value].length,
        }))}
        value={filter}
        onChange={setFilter}
      />
      {isLoaded ? (
        <TaskList {...listProps} entries={groups[filter]} filter={filter} query={query} now={now} />
      ) : (
        <ListSkeleton />
      )}
      <FloatingButton label={t("tasks.newTask")} onPress={() => router.navigate("/task/new")} />
    </Screen>
  );
}
