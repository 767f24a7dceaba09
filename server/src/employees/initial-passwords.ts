import { and, isNotNull, or, sql } from "drizzle-orm";

import { hashPassword } from "../auth/password-hashing.js";
import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import type { EmployeeInput } from "./employees.schemas.js";
import { employees } from "./employees.tables.js";

/** Leaves half of Node's four worker threads to sign-ins and file transfers. */
const HASH_CONCURRENCY = 2;

interface InitialPassword {
  id: string;
  passwordHash: string;
}

/** Hashing is slow by design, so it skips employees who have a password and holds no transaction. */
export async function hashInitialPasswords(
  executor: Executor,
  inputs: readonly EmployeeInput[],
): Promise<InitialPassword[]> {
  const passwordsById = new Map<string, string>();
  for (const { id, initialPassword } of inputs) {
    if (initialPassword !== undefined) passwordsById.set(id, initialPassword);
  }
  const hasPassword = or(
    isNotNull(employees.passwordHash),
    isNotNull(employees.oneTimePasswordHash),
  );
  const skippedRows = await executor
    .select({ id: employees.id })
    .from(employees)
    .where(and(isAnyOf(employees.id, [...passwordsById.keys()]), hasPassword));
  for (const { id } of skippedRows) passwordsById.delete(id);

  const results: InitialPassword[] = [];
  const queue = passwordsById.entries();
  const hashQueuedPasswords = async (): Promise<void> => {
    for (const [id, password] of queue)
      results.push({ id, passwordHash: await hashPassword(password) });
  };
  await Promise.all(Array.from({ length: HASH_CONCURRENCY }, hashQueuedPasswords));
  return results;
}

export async function writeInitialPasswords(
  executor: Executor,
  passwords: readonly InitialPassword[],
): Promise<void> {
  if (passwords.length === 0) return;
  await executor.execute(sql`
    update employees set password_hash = initial."passwordHash"
    from json_to_recordset(${JSON.stringify(passwords)}) as initial(id text, "passwordHash" text)
    where employees.id = initial.id and password_hash is null and one_time_password_hash is null`);
}
