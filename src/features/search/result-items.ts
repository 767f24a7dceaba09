import type { DirectoryRecord } from "@/api/generated/types.gen";
import { type Directory, findRecords } from "@/features/directory/directory-search";
import { findDocuments, getDocumentIndex } from "@/features/documents/search/document-index";
import {
  type DocumentTables,
  listGatewayMatches,
} from "@/features/documents/search/gateway-matches";
import type { GatewaySearch } from "@/features/documents/search/use-gateway-search";
import { findMatches, type SearchMatches } from "@/lib/search-index";
import type { SearchTerm } from "@/lib/search-matching";
import type { LocalDocument, LocalTask } from "@/sync/views/local-rows";

import { getTaskIndex } from "./task-index";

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

export type SearchTables = DocumentTables & {
  tasks: ReadonlyMap<string, LocalTask>;
  directories: readonly Directory[];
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

/** Builds the largest indexes, so that the first keystroke does not wait for them. */
export function prepareIndexes({ documents, tasks, employees }: SearchTables): void {
  getDocumentIndex(documents, employees);
  getTaskIndex(tasks, employees);
}

export function listCachedItems(
  { documents, tasks, directories, employees }: SearchTables,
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
  const recordRows = findRecords(directories, terms, limits.records);
  return [
    ...buildSection("documents", documentRows, (row) => ({ kind: "document", row })),
    ...buildSection("tasks", taskRows, (row) => ({ kind: "task", row })),
    ...buildSection("records", recordRows, (row) => ({ kind: "record", row })),
  ];
}

export function listGatewayItems(
  tables: DocumentTables,
  terms: SearchTerm[],
  search: GatewaySearch,
): ResultItem[] {
  const rows = listGatewayMatches(tables, terms, search);
  if (rows.length === 0) return [];
  const count = "result" in search && search.result?.hasMore ? undefined : rows.length;
  return [
    { kind: "header", section: "gateway", count },
    ...rows.map((row) => ({ kind: "document", row }) as const),
  ];
}
