import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { Button } from "@/ui/button";
import { FilterChips } from "@/ui/filter-chips";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";

import { InboxHeader } from "./inbox-header";
import { InboxList } from "./inbox-list";
import { INBOX_FILTERS } from "./inbox-rules";
import { SearchHeader } from "./search-header";
import { SelectionBar } from "./selection-bar";
import type { InboxView } from "./use-inbox-view";
import { useSelection } from "./use-selection";

type InboxPaneProps = {
  view: InboxView;
  highlightedId: string | null;
  onOpen: (id: string) => void;
};

export function InboxPane({ view, highlightedId, onOpen }: InboxPaneProps): ReactElement {
  const { setSearch } = view;
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const selection = useSelection(view.assignments);
  const isSelecting = selection.checkedIds !== null;
  return (
    <Screen>
      {isSelecting && (
        <ScreenHeader
          title={t("inbox.selection.title", { count: selection.assignments.length })}
          navigation="close"
          onNavigate={selection.clearSelection}
          actions={
            <Button
              variant="text"
              size="small"
              label={t("inbox.selection.all")}
              onPress={selection.selectAll}
            />
          }
        />
      )}
      {!isSelecting && view.search === null && <InboxHeader view={view} />}
      {!isSelecting && view.search !== null && (
        <SearchHeader search={view.search} onChange={view.setSearch} />
      )}
      <FilterChips
        label={t("inbox.filterLabel")}
        options={INBOX_FILTERS.map((value) => ({
          value,
          label: t(`inbox.filters.${value}`),
          count: isLoaded && value !== "done" ? view.assignmentsByFilter[value].length : undefined,
        }))}
        value={view.filter}
        onChange={view.setFilter}
      />
      <InboxList
        assignments={view.assignments}
        filter={view.filter}
        sortKey={view.sortKey}
        search={view.search}
        onResetSearch={() => setSearch(null)}
        highlightedId={highlightedId}
        checkedIds={selection.checkedIds}
        onOpen={onOpen}
        onToggle={selection.toggleAssignment}
      />
      {isSelecting && <SelectionBar assignments={selection.assignments} />}
    </Screen>
  );
}
