import type { Employee } from "@/api/generated/types.gen";
import {
  createSearchEntry,
  matchesSearchTerms,
  type SearchEntry,
  type SearchTerm,
} from "@/lib/search-matching";

export type EmployeeIndex = readonly { employee: Employee; entry: SearchEntry }[];

type EmployeeQuery = {
  terms: SearchTerm[];
  /** Listed first, in this order. */
  recentIds: readonly string[];
  excludedIds: readonly string[];
};

/** The active employees by name. It compares normalised text, as a collator is slow on Hermes. */
export function buildEmployeeIndex(employees: ReadonlyMap<string, Employee>): EmployeeIndex {
  return [...employees.values()]
    .filter(({ active }) => active)
    .map((employee) => ({
      employee,
      entry: createSearchEntry([employee.name, employee.position, employee.department]),
    }))
    .sort((first, second) => (first.entry.text < second.entry.text ? -1 : 1));
}

export function searchEmployees(
  index: EmployeeIndex,
  { terms, recentIds, excludedIds }: EmployeeQuery,
): { recent: Employee[]; others: Employee[] } {
  const recentIdSet = new Set(recentIds);
  const recent: Employee[] = [];
  const others: Employee[] = [];
  for (const { employee, entry } of index) {
    if (terms.length > 0 && !matchesSearchTerms(entry, terms)) continue;
    if (excludedIds.includes(employee.id)) continue;
    (recentIdSet.has(employee.id) ? recent : others).push(employee);
  }
  recent.sort((first, second) => recentIds.indexOf(first.id) - recentIds.indexOf(second.id));
  return { recent, others };
}
