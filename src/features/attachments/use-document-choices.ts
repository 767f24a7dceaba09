import { useMemo, useState } from "react";

import { sortDocuments } from "@/features/documents/list/list-rules";
import { findDocuments, getDocumentIndex } from "@/features/documents/search/document-index";
import { listGatewayMatches } from "@/features/documents/search/gateway-matches";
import {
  type GatewaySearch,
  useGatewaySearch,
} from "@/features/documents/search/use-gateway-search";
import { parseSearchQuery, type SearchTerm } from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments, selectEmployees } from "@/sync/views/row-selectors";

const PAGE_SIZE = 100;

type DocumentChoiceList = {
  rows: LocalDocument[];
  terms: SearchTerm[];
  gatewaySearch: GatewaySearch;
  /** Undefined when every cached match is listed. */
  showMore: (() => void) | undefined;
};

/** The cached documents, most recently used first. A query adds what only the gateway finds. */
export function useDocumentChoices(query: string): DocumentChoiceList {
  const documents = useAppSelector(selectDocuments);
  const employees = useAppSelector(selectEmployees);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const terms = useMemo(() => parseSearchQuery(query), [query]);
  const gatewaySearch = useGatewaySearch(terms.length === 0 ? "" : query.trim());

  const { rows, hasMore } = useMemo(() => {
    if (terms.length > 0)
      return findDocuments(getDocumentIndex(documents, employees), terms, limit);
    return {
      rows: sortDocuments(documents.values()).map(({ document }) => document),
      hasMore: false,
    };
  }, [documents, employees, terms, limit]);

  return {
    rows: [...rows, ...listGatewayMatches({ documents, employees }, terms, gatewaySearch)],
    terms,
    gatewaySearch,
    showMore: hasMore ? () => setLimit(limit + PAGE_SIZE) : undefined,
  };
}
