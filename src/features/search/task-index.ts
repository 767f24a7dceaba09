import { lruMemoize } from "@reduxjs/toolkit";

import type { Employees } from "@/features/documents/search/document-entry";
import { buildSearchIndex, type SearchIndex } from "@/lib/search-index";
import { createSearchEntry } from "@/lib/search-matching";
import type { LocalTask } from "@/sync/views/local-rows";

/** Built on the first query after either table has changed. */
export const getTaskIndex = lruMemoize(
  (tasks: ReadonlyMap<string, LocalTask>, employees: Employees): SearchIndex<LocalTask> =>
    buildSearchIndex(
      [...tasks.values()].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)),
      ({ subject, authorId }) => createSearchEntry([subject, employees.get(authorId)?.name ?? ""]),
    ),
);
