import { lruMemoize } from "@reduxjs/toolkit";

import type { DirectoryRecord, Employee } from "@/api/generated/types.gen";
import { sortDocuments } from "@/features/documents/list/list-rules";
import {
  buildSearchIndex,
  findMatches,
  type SearchIndex,
  type SearchMatches,
} from "@/lib/search-index";
import { createSearchEntry, type SearchEntry, type SearchTerm } from "@/lib/search-matching";
import type { LocalDocument, LocalTask } from "@/sync/views/local-rows";

/** An index is built on the first query after its table has changed. */

export type Employees = ReadonlyMap<string, Employee>;

export type DocumentIndex = SearchIndex<LocalDocument> & {
  documentsByNumber: ReadonlyMap<string, LocalDocument>;
};

/** Unchanged rows keep their identity, so a rebuild normalises only the changed ones. */
const entryCache = new WeakMap<LocalDocument, { authorName: string; entry: SearchEntry }>();

export function getDocumentEntry(document: LocalDocument, employees: Employees): SearchEntry {
  const authorName = employees.get(document.authorId)?.name ?? "";
  const cached = entryCache.get(document);
  if (cached?.authorName === authorName) return cached.entry;
  const entry = createSearchEntry([document.name, authorName], document.regNumber);
  entryCache.set(document, { authorName, entry });
  return entry;
}

export const getDocumentIndex = lruMemoize(
  (documents: ReadonlyMap<string, LocalDocument>, employees: Employees): DocumentIndex => {
    const rows = sortDocuments(documents).map(({ document }) => document);
    const index = buildSearchIndex(rows, (document) => getDocumentEntry(document, employees));
    const documentsByNumber = new Map<string, LocalDocument>();
    rows.forEach((document, rowIndex) => {
      const number = index.entries[rowIndex]?.number;
      if (number && !documentsByNumber.has(number)) documentsByNumber.set(number, document);
    });
    return { ...index, documentsByNumber };
  },
);

export const getTaskIndex = lruMemoize(
  (tasks: ReadonlyMap<string, LocalTask>, employees: Employees): SearchIndex<LocalTask> =>
    buildSearchIndex(
      [...tasks.values()].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)),
      ({ subject, authorId }) => createSearchEntry([subject, employees.get(authorId)?.name ?? ""]),
    ),
);

export const getRecordIndex = lruMemoize(
  (records: ReadonlyMap<string, DirectoryRecord>): SearchIndex<DirectoryRecord> =>
    buildSearchIndex(
      [...records.values()].sort((first, second) => (first.title < second.title ? -1 : 1)),
      ({ title, fields }) => createSearchEntry([title, ...Object.values(fields)]),
    ),
);

/** The document with exactly the typed number comes first, then the most recent. */
export function findDocuments(
  index: DocumentIndex,
  terms: SearchTerm[],
  limit: number,
): SearchMatches<LocalDocument> {
  const matches = findMatches(index, terms, limit);
  const exactMatch = index.documentsByNumber.get(terms.map(({ number }) => number).join(" "));
  if (exactMatch === undefined) return matches;
  const otherRows = matches.rows.filter((document) => document !== exactMatch);
  return { ...matches, rows: [exactMatch, ...otherRows].slice(0, limit) };
}
