import { z } from "zod";

import { useReportError } from "@/features/sync-status/use-show-error";
import { normalizeSearchText } from "@/lib/search-matching";
import { useStoredValue } from "@/state/use-stored-value";
import { defineStoredValue } from "@/sync/stored-values/definitions";

const MAX_QUERY_COUNT = 8;

const recentQueriesValue = defineStoredValue({
  key: "recentQueries",
  scope: "account",
  schema: z.array(z.string()),
  defaultValue: [],
});

type RecentQueries = {
  /** Newest first. */
  queries: string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
};

export function useRecentQueries(): RecentQueries {
  const [queries, setQueries] = useStoredValue(recentQueriesValue);
  const reportError = useReportError();
  return {
    queries,
    addQuery(typedQuery) {
      const query = typedQuery.trim();
      if (query === "") return;
      const otherQueries = queries.filter(
        (other) => normalizeSearchText(other) !== normalizeSearchText(query),
      );
      setQueries([query, ...otherQueries].slice(0, MAX_QUERY_COUNT)).catch(reportError);
    },
    clearQueries: () => void setQueries([]).catch(reportError),
  };
}
