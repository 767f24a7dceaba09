import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import type { DirectoryRecord } from "@/api/generated/types.gen";
import { buildSearchIndex, findMatches, type SearchMatches } from "@/lib/search-index";
import { createSearchEntry, normalizeSearchText, type SearchTerm } from "@/lib/search-matching";
import { selectRecords } from "@/sync/views/row-selectors";

export type Directory = { name: string; records: readonly DirectoryRecord[] };

export const selectDirectories = createSelector([selectRecords], (records): Directory[] => {
  const recordsByDirectory = new Map<string, DirectoryRecord[]>();
  for (const record of records.values()) {
    const directoryRecords = recordsByDirectory.get(record.directoryName);
    if (directoryRecords) directoryRecords.push(record);
    else recordsByDirectory.set(record.directoryName, [record]);
  }
  return Array.from(recordsByDirectory, ([name, rows]) => ({ name, records: rows })).sort(
    (first, second) => first.name.localeCompare(second.name),
  );
});

/** Built on a directory's first use. It sorts normalised text, as a collator is slow on Hermes. */
const getSortedRecords = weakMapMemoize(({ records }: Directory) =>
  records
    .map((record) => ({ record, sortKey: normalizeSearchText(record.title) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ record }) => record),
);

const getDirectoryIndex = weakMapMemoize((directory: Directory) =>
  buildSearchIndex(getSortedRecords(directory), ({ title, fields }) =>
    createSearchEntry([title, ...Object.values(fields)]),
  ),
);

/** By directory and title. */
export function listRecords(directories: readonly Directory[]): DirectoryRecord[] {
  return directories.flatMap((directory) => getSortedRecords(directory));
}

/** The first `limit` records, in the order of `listRecords`, whose title or field values match. */
export function findRecords(
  directories: readonly Directory[],
  terms: SearchTerm[],
  limit: number,
): SearchMatches<DirectoryRecord> {
  let rows: DirectoryRecord[] = [];
  for (const directory of directories) {
    const matches = findMatches(getDirectoryIndex(directory), terms, limit - rows.length);
    rows = rows.concat(matches.rows);
    if (matches.hasMore) return { rows, hasMore: true };
  }
  return { rows, hasMore: false };
}
