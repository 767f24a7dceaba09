import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import { selectDirectories } from "@/features/directory/directory-search";
import {
  type GatewaySearch,
  useGatewaySearch,
} from "@/features/documents/search/use-gateway-search";
import { parseSearchQuery, type SearchTerm } from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import type { RootState } from "@/sync/store";
import { selectDocuments, selectEmployees, selectTasks } from "@/sync/views/row-selectors";

import {
  type CachedSection,
  listCachedItems,
  listGatewayItems,
  prepareIndexes,
  type ResultItem,
  type SearchTables,
} from "./result-items";

const INITIAL_LIMITS = { documents: 20, tasks: 3, records: 3 };
const PAGE_SIZE = 50;

export type Search = {
  query: string;
  setQuery: (query: string) => void;
  terms: SearchTerm[];
  items: ResultItem[];
  gatewaySearch: GatewaySearch;
  showMore: (section: CachedSection) => void;
};

function selectSearchTables(state: RootState): SearchTables {
  return {
    documents: selectDocuments(state),
    tasks: selectTasks(state),
    directories: selectDirectories(state),
    employees: selectEmployees(state),
  };
}

export function useSearch(): Search {
  const [query, setQuery] = useState("");
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const isFocused = useIsFocused();
  // The tab stays mounted, and a sync must not rebuild the indexes while nobody sees the results.
  const tables = useAppSelector(
    selectSearchTables,
    (previous, next) => !isFocused || shallowEqual(previous, next),
  );
  // Deferred, so that the tab is drawn before its indexes are built.
  const tablesToIndex = useDeferredValue<SearchTables | null>(tables, null);
  useEffect(() => {
    if (tablesToIndex) prepareIndexes(tablesToIndex);
  }, [tablesToIndex]);
  const terms = useMemo(() => parseSearchQuery(query), [query]);
  const gatewaySearch = useGatewaySearch(terms.length === 0 ? "" : query.trim());
  const cachedItems = useMemo(
    () => listCachedItems(tables, terms, limits),
    [tables, terms, limits],
  );

  return {
    query,
    setQuery(newQuery) {
      setQuery(newQuery);
      setLimits(INITIAL_LIMITS);
    },
    terms,
    items: [...cachedItems, ...listGatewayItems(tables, terms, gatewaySearch)],
    gatewaySearch,
    showMore: (section) => setLimits({ ...limits, [section]: limits[section] + PAGE_SIZE }),
  };
}
