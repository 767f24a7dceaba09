import type { Employee } from "@/api/generated/types.gen";
import { createSearchEntry, type SearchEntry } from "@/lib/search-matching";
import type { LocalDocument } from "@/sync/views/local-rows";

export type Employees = ReadonlyMap<string, Employee>;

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
