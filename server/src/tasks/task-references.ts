import { and, eq } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Transaction } from "../database/database.js";
import { directoryRecords } from "../directories/directories.tables.js";
import { documents } from "../documents/documents.tables.js";
import { employees } from "../employees/employees.tables.js";
import { ProblemError } from "../problems/problem-error.js";
import type { AttachmentRef } from "./tasks.schemas.js";

export type EmployeeLookup = Map<string, { name: string; active: boolean }>;

/** The share lock makes a concurrent deactivation wait, so that it finds the new assignments. */
export async function lockEmployees(
  transaction: Transaction,
  ids: string[],
): Promise<EmployeeLookup> {
  const rows = await transaction
    .select({ id: employees.id, name: employees.name, active: employees.active })
    .from(employees)
    .where(isAnyOf(employees.id, [...new Set(ids)]))
    .orderBy(employees.id)
    .for("share");
  return new Map(rows.map((row) => [row.id, row]));
}

export function getEmployeeName(lookup: EmployeeLookup, employeeId: string): string {
  const employee = lookup.get(employeeId);
  if (employee) return employee.name;
  throw new ProblemError("not_found", `employee ${employeeId} does not exist`, { employeeId });
}

export function assertActivePerformers(lookup: EmployeeLookup, performerIds: string[]): void {
  const employeeId = performerIds.find((id) => !lookup.get(id)?.active);
  if (employeeId === undefined) return;
  throw new ProblemError("performer_inactive", `performer ${employeeId} is inactive or unknown`, {
    employeeId,
  });
}

export async function assertAttachmentsExist(
  transaction: Transaction,
  kind: AttachmentRef["kind"],
  attachmentRefs: AttachmentRef[],
): Promise<void> {
  const ids = attachmentRefs.filter((ref) => ref.kind === kind).map(({ refId }) => refId);
  if (ids.length === 0) return;
  const rows = await (kind === "record"
    ? transaction
        .select({ id: directoryRecords.id })
        .from(directoryRecords)
        .where(isAnyOf(directoryRecords.id, ids))
    : transaction
        .select({ id: documents.id })
        .from(documents)
        .where(and(isAnyOf(documents.id, ids), eq(documents.deleted, false)))
        .for("no key update"));
  const existingIds = new Set(rows.map(({ id }) => id));
  const missingId = ids.find((id) => !existingIds.has(id));
  if (missingId === undefined) return;
  throw new ProblemError("attachment_unavailable", `${kind} ${missingId} does not exist`, {
    field: "attachmentRefs",
  });
}
