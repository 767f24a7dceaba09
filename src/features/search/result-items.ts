import type { DirectoryRecord, Document } from "@/api/generated/types.gen";
import { findMatches, type SearchMatches } from "@/lib/search-index";
import { matchesSearchTerms, type SearchTerm } from "@/lib/search-matching";
import type { LocalDocument, LocalTask } from "@/sync/views/local-rows";

import {
  type Employees,
  findDocuments,
  getDocumentEntry,
  getDocumentIndex,
  getRecordIndex,
  getTaskIndex,
} from "./table-indexes";
import type { GatewaySearch } from "./use-gateway-search";

export type CachedSection = "documents" | "tasks" | "records";

export type ResultRow =
  | { kind: "document"; row: LocalDocument }
  | { kind: "task"; row: LocalTask }
  | { kind: "record"; row: DirectoryRecord };

export type ResultTarget = { kind: ResultRow["kind"]; id: string };

export type ResultItem =
  | ResultRow
  | { kind: "header"; section: CachedSection | "gateway"; count: number | undefined }
  | { kind: "more"; section: CachedSection };

export type SearchTables = {
  documents: ReadonlyMap<string, LocalDocument>;
  tasks: ReadonlyMap<string, LocalTask>;
  records: ReadonlyMap<string, DirectoryRecord>;
  employees: Employees;
};

function buildSection<Row>(
  section: CachedSection,
  { rows, hasMore }: SearchMatches<Row>,
  buildItem: (row: Row) => ResultRow,
): ResultItem[] {
  if (rows.length === 0) return [];
  const header = { kind: "header", section, count: hasMore ? undefined : rows.length } as const;
  return [header, ...rows.map(buildItem), ...(hasMore ? [{ kind: "more", section } as const] : [])];
}

export function listCachedItems(
  { documents, tasks, records, employees }: SearchTables,
  terms: SearchTerm[],
  limits: Record<CachedSection, number>,
): ResultItem[] {
  if (terms.length === 0) return [];
  const documentRows = findDocuments(
    getDocumentIndex(documents, employees),
    terms,
    limits.documents,
  );
  const taskRows = findMatches(getTaskIndex(tasks, employees), terms, limits.tasks);
  const recordRows = findMatches(getRecordIndex(records), terms, limits.records);
  return [
    ...buildSection("documents", documentRows, (row) => ({ kind: "document", row })),
    ...buildSection("tasks", taskRows, (row) => ({ kind: "task", row })),
    ...buildSection("records", recordRows, (row) => ({ kind: "record", row })),
  ];
}

/** What only the gateway found. It goes after the cached results, so that none of them moves. */
export function listGatewayItems(
  { documents, employees }: SearchTables,
  terms: SearchTerm[],
  search: GatewaySearch,
): ResultItem[] {
  if (!("result" in search) || search.result === undefined) return [];
  const isMatch = (document: LocalDocument): boolean =>
    matchesSearchTerms(getDocumentEntry(document, employees), terms);
  const isNewResult = (document: Document): boolean => {
    const cachedDocument = documents.get(document.id);
    if (cachedDocument && (cachedDocument.deleted || isMatch(cachedDocument))) return false;
    return search.status === "done" || isMatch(document);
  };
  const rows = search.result.documents.filter(isNewResult);
  if (rows.length === 0) return [];
  const count = search.result.hasMore ? undefined : rows.length;
  return [
    { kind: "header", section: "gateway", count },
    ...rows.map((row) => ({ kind: "document", row }) as const),
  ];
}
