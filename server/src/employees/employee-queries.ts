import { randomUUID } from "node:crypto";

import { eq, or, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import type { Employee, EmployeeFields, EmployeeInput } from "./employees.schemas.js";
import { employees, type EmployeeProfile } from "./employees.tables.js";

const { id, login, name, department, position, active } = employees;
const PUBLIC_COLUMNS = { id, name, department, position, active };
const PROFILE_COLUMNS = { ...PUBLIC_COLUMNS, login };

export function selectEmployees(executor: Executor, ids: readonly string[]): Promise<Employee[]> {
  return executor.select(PUBLIC_COLUMNS).from(employees).where(isAnyOf(id, ids));
}

export async function selectProfile(
  executor: Executor,
  employeeId: string,
): Promise<EmployeeProfile> {
  const [profile] = await executor
    .select(PROFILE_COLUMNS)
    .from(employees)
    .where(eq(id, employeeId));
  if (!profile) throw new ProblemError("not_found", `employee ${employeeId} does not exist`);
  return profile;
}

/** The stored employees that share an id or a login with `inputs`. */
export function selectMatchingProfiles(
  executor: Executor,
  inputs: readonly Pick<EmployeeInput, "id" | "login">[],
): Promise<EmployeeProfile[]> {
  const ids = inputs.map((input) => input.id);
  const logins = inputs.map((input) => input.login);
  return executor
    .select(PROFILE_COLUMNS)
    .from(employees)
    .where(or(isAnyOf(id, ids), isAnyOf(login, logins)));
}

/** Gives each row the id of the stored employee with its login, or a new id. */
export async function matchByLogin(
  executor: Executor,
  rows: readonly EmployeeFields[],
): Promise<{ inputs: EmployeeInput[]; stored: EmployeeProfile[] }> {
  const logins = rows.map((row) => row.login);
  const stored = await executor
    .select(PROFILE_COLUMNS)
    .from(employees)
    .where(isAnyOf(login, logins));
  const idsByLogin = new Map(stored.map((profile) => [profile.login, profile.id]));
  const inputs = rows.map((row) => ({ ...row, id: idsByLogin.get(row.login) ?? randomUUID() }));
  return { inputs, stored };
}

/** A one-time password is stored for new rows only. */
export async function writeProfiles(
  executor: Executor,
  profiles: readonly EmployeeProfile[],
  oneTimePasswordHashesById: ReadonlyMap<string, string>,
): Promise<void> {
  const rows = profiles.map((profile) => ({
    ...profile,
    oneTimePasswordHash: oneTimePasswordHashesById.get(profile.id),
  }));
  await executor.execute(sql`
    insert into employees (id, login, name, department, position, active, one_time_password_hash)
    select * from json_to_recordset(${JSON.stringify(rows)}) as profile(
      id text, login text, name text, department text, position text, active boolean, "oneTimePasswordHash" text
    )
    on conflict (id) do update
    set login = excluded.login, name = excluded.name, department = excluded.department,
      position = excluded.position, active = excluded.active`);
}
