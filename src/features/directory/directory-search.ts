import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import type { DirectoryRecord } from "@/api/generated/types.gen";
import { createSearchEntry, matchesSearchTerms, type SearchTerm } from "@/lib/search-matching";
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
const getDirectoryIndex = weakMapMemoize(({ records }: Directory) =>
  records
    .map((record) => ({
      record,
      entry: createSearchEntry([record.title, ...Object.values(record.fields)]),
    }))
    .sort((first, second) => (first.entry.text < second.entry.text ? -1 : 1)),
);

/** Matches titles and field values. Without terms it lists every record, by directory and title. */
export function searchRecords(
  directories: readonly Directory[],
  terms: SearchTerm[],
): DirectoryRecord[] {
  const matches: DirectoryRecord[] = [];
  for (const directory of directories) {
    for (const { record, entry } of getDirectoryIndex(directory)) {
      if (terms.length === 0 || matchesSearchTerms(entry, terms)) matches.push(record);
    }
  }
  return matches;
}
