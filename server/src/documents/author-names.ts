import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { employees } from "../employees/employees.tables.js";
import { ProblemError } from "../problems/problem-error.js";

/**
 * Returns a lookup of the names that go into `searchText`. The lock makes a concurrent rename
 * wait, so that its refresh of the search text includes the caller's documents.
 */
export async function lockAuthorNames(
  executor: Executor,
  authorIds: string[],
): Promise<(authorId: string) => string> {
  const uniqueIds = [...new Set(authorIds)];
  const rows = await executor
    .select({ id: employees.id, name: employees.name })
    .from(employees)
    .where(isAnyOf(employees.id, uniqueIds))
    .for("share");
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  const employeeId = uniqueIds.find((id) => !names.has(id));
  if (employeeId !== undefined) {
    const detail = `authorId ${employeeId} is not an employee`;
    throw new ProblemError("invalid_request", detail, { field: "authorId", employeeId });
  }
  return (authorId) => names.get(authorId) ?? "";
}
