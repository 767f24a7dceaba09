import { ProblemError } from "../problems/problem-error.js";
import type { EmployeeInput } from "./employees.schemas.js";
import type { EmployeeProfile } from "./employees.tables.js";

export interface UpsertPlan {
  /** New rows and rows that differ from the stored ones. */
  changedProfiles: EmployeeProfile[];
  createdProfiles: EmployeeProfile[];
  renamedIds: string[];
  deactivatedIds: string[];
}

const COMPARED_FIELDS = ["login", "name", "department", "position", "active"] as const;

function assertUniqueKeys(
  inputs: readonly EmployeeInput[],
  stored: readonly EmployeeProfile[],
): void {
  const idsByLogin = new Map(stored.map(({ login, id }) => [login, id]));
  const seenIds = new Set<string>();
  for (const [index, { id, login }] of inputs.entries()) {
    const ownerId = idsByLogin.get(login) ?? id;
    if (ownerId !== id) {
      throw new ProblemError("login_conflict", `login ${login} belongs to employee ${ownerId}`, {
        field: `employees.${index}.login`,
        employeeId: ownerId,
      });
    }
    if (seenIds.has(id)) {
      throw new ProblemError("invalid_request", `employee ${id} is listed twice`, {
        field: `employees.${index}.id`,
      });
    }
    idsByLogin.set(login, id);
    seenIds.add(id);
  }
}

/** An omitted `position` or `active` keeps its stored value, so no batch reactivates by accident. */
export function planUpsert(
  inputs: readonly EmployeeInput[],
  stored: readonly EmployeeProfile[],
): UpsertPlan {
  assertUniqueKeys(inputs, stored);
  const storedById = new Map(stored.map((profile) => [profile.id, profile]));
  const plan: UpsertPlan = {
    changedProfiles: [],
    createdProfiles: [],
    renamedIds: [],
    deactivatedIds: [],
  };
  for (const { id, login, name, department, position, active } of inputs) {
    const previous = storedById.get(id);
    const profile = {
      id,
      login,
      name,
      department,
      position: position ?? previous?.position ?? "",
      active: active ?? previous?.active ?? true,
    };
    if (COMPARED_FIELDS.some((field) => profile[field] !== previous?.[field]))
      plan.changedProfiles.push(profile);
    if (!previous) plan.createdProfiles.push(profile);
    if (previous && previous.name !== name) plan.renamedIds.push(id);
    if (previous?.active && !profile.active) plan.deactivatedIds.push(id);
  }
  return plan;
}
