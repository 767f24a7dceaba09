import SearchRemoveIcon from "@hugeicons/core-free-icons/SearchRemoveIcon";
import type { ReactElement } from "react";

import { GatewayFooter } from "@/features/documents/search/search-notes";
import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { EmptyState } from "@/ui/empty-state";
import { SearchResults } from "@/ui/search-results";
import { ListSkeleton } from "@/ui/skeleton";

import { ResultItemView } from "./result-item-view";
import type { ResultTarget } from "./result-items";
import { SearchStart } from "./search-start";
import type { Search } from "./use-search";

type ResultListProps = {
  search: Search;
  openTarget: ResultTarget | null;
  onOpen: (target: ResultTarget) => void;
};

export function ResultList({ search, ...itemProps }: ResultListProps): ReactElement {
  const { query, terms, items, gatewaySearch, showMore } = search;
  const pullToRefresh = usePullToRefresh();
  return (
    <SearchResults
      {...pullToRefresh}
      queryKey={query}
      data={items}
      keyExtractor={(item) => `${item.kind}/${"row" in item ? item.row.id : item.section}`}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <ResultItemView {...itemProps} item={item} terms={terms} showMore={showMore} />
      )}
      ListEmptyComponent={<NoResults search={search} />}
      ListFooterComponent={items.length > 0 ? <GatewayFooter search={gatewaySearch} /> : null}
    />
  );
}

function NoResults({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const { status } = search.gatewaySearch;
  if (search.terms.length === 0) return <SearchStart onChoose={search.setQuery} />;
  if (!isLoaded || status === "searching") return <ListSkeleton rowCount={4} />;
  return (
    <EmptyState
      icon={SearchRemoveIcon}
      tone="neutral"
      title={t("search.noMatches")}
      message={t(status === "done" ? "search.noMatchesHint" : "search.noMatchesOfflineHint")}
    />
  );
}
