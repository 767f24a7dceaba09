import { matchesSearchTerms, type SearchTerm } from "@/lib/search-matching";
import type { LocalDocument } from "@/sync/views/local-rows";

import { type Employees, getDocumentEntry } from "./document-entry";
import type { GatewaySearch } from "./use-gateway-search";

export type DocumentTables = {
  documents: ReadonlyMap<string, LocalDocument>;
  employees: Employees;
};

/** What only the gateway found. It goes after the cached results, so that none of them moves. */
export function listGatewayMatches(
  { documents, employees }: DocumentTables,
  terms: SearchTerm[],
  search: GatewaySearch,
): LocalDocument[] {
  if (!("result" in search) || search.result === undefined) return [];
  const isMatch = (document: LocalDocument): boolean =>
    matchesSearchTerms(getDocumentEntry(document, employees), terms);
  return search.result.documents.filter((document) => {
    const cachedDocument = documents.get(document.id);
    if (cachedDocument && (cachedDocument.deleted || isMatch(cachedDocument))) return false;
    return search.status === "done" || isMatch(document);
  });
}
