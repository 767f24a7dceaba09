import { lruMemoize } from "@reduxjs/toolkit";

import {
  buildSearchIndex,
  findMatches,
  type SearchIndex,
  type SearchMatches,
} from "@/lib/search-index";
import type { SearchEntry, SearchTerm } from "@/lib/search-matching";
import type { LocalDocument } from "@/sync/views/local-rows";

import { sortDocuments } from "../list/list-rules";
import { type Employees, getDocumentEntry } from "./document-entry";

/** With more outdated rows than this, the base segment is built again. */
const MAX_CHANGED_ROW_COUNT = 500;

type Documents = ReadonlyMap<string, LocalDocument>;

type Segment = SearchIndex<LocalDocument> & {
  entriesByRow: ReadonlyMap<LocalDocument, SearchEntry>;
  rowsByNumber: ReadonlyMap<string, LocalDocument>;
};

/** Opening a document changes its row, so changed rows get a small segment beside the large one. */
export type DocumentIndex = {
  base: Segment;
  changes: Segment;
  /** Whether a row of `base` still stands for its document. */
  isCurrent: (row: LocalDocument) => boolean;
};

function buildSegment(documents: readonly LocalDocument[], employees: Employees): Segment {
  const rows = sortDocuments(documents).map(({ document }) => document);
  const entriesByRow = new Map<LocalDocument, SearchEntry>();
  const rowsByNumber = new Map<string, LocalDocument>();
  const index = buildSearchIndex(rows, (row) => {
    const entry = getDocumentEntry(row, employees);
    entriesByRow.set(row, entry);
    if (entry.number !== "" && !rowsByNumber.has(entry.number)) rowsByNumber.set(entry.number, row);
    return entry;
  });
  return { ...index, entriesByRow, rowsByNumber };
}

function updateIndex(
  base: Segment | undefined,
  documents: Documents,
  employees: Employees,
): DocumentIndex {
  const rows = [...documents.values()].filter(({ deleted }) => !deleted);
  if (base) {
    const isIndexed = (row: LocalDocument): boolean =>
      base.entriesByRow.get(row) === getDocumentEntry(row, employees);
    const changedRows = rows.filter((row) => !isIndexed(row));
    const outdatedCount = base.rows.length - (rows.length - changedRows.length);
    if (Math.max(changedRows.length, outdatedCount) <= MAX_CHANGED_ROW_COUNT) {
      const isCurrent = (row: LocalDocument): boolean =>
        documents.get(row.id) === row && isIndexed(row);
      return { base, changes: buildSegment(changedRows, employees), isCurrent };
    }
  }
  return {
    base: buildSegment(rows, employees),
    changes: buildSegment([], employees),
    isCurrent: () => true,
  };
}

let latestIndex: DocumentIndex | undefined;

/** Brings the index up to date on the first call after either table has changed. */
export const getDocumentIndex = lruMemoize((documents: Documents, employees: Employees) => {
  latestIndex = updateIndex(latestIndex?.base, documents, employees);
  return latestIndex;
});

/** The document with exactly the typed number comes first, then the most recent. */
export function findDocuments(
  { base, changes, isCurrent }: DocumentIndex,
  terms: SearchTerm[],
  limit: number,
): SearchMatches<LocalDocument> {
  const baseMatches = findMatches(base, terms, limit, isCurrent);
  const changedRows = findMatches(changes, terms, Infinity).rows;
  const rows =
    changedRows.length === 0
      ? baseMatches.rows
      : sortDocuments([...changedRows, ...baseMatches.rows]).map(({ document }) => document);

  const number = terms.map((term) => term.number).join(" ");
  const baseMatch = base.rowsByNumber.get(number);
  const exactMatch =
    changes.rowsByNumber.get(number) ?? (baseMatch && isCurrent(baseMatch) ? baseMatch : null);
  const orderedRows = exactMatch ? [exactMatch, ...rows.filter((row) => row !== exactMatch)] : rows;
  return { rows: orderedRows.slice(0, limit), hasMore: baseMatches.hasMore || rows.length > limit };
}
