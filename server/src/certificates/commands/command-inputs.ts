import { readFile } from "node:fs/promises";

import type { INestApplicationContext } from "@nestjs/common";
import { Argument, Option } from "commander";
import { eq } from "drizzle-orm";

import { createArgumentParser } from "../../cli/argument-parser.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { readPasswordFile } from "../../cli/password-file.js";
import { Database } from "../../database/database.js";
import { loginSchema } from "../../employees/employees.schemas.js";
import { employees } from "../../employees/employees.tables.js";
import { readPkcs12 } from "../pkcs12.js";
import type { Credential } from "../x509.js";

export const loginArgument = new Argument("<login>", "the employee's login").argParser(
  createArgumentParser(loginSchema),
);

export const passwordFileOption = new Option(
  "--password-file <file>",
  "file whose first line is the PKCS #12 password",
).argParser(resolveCallerPath);

export async function readPkcs12File(
  path: string,
  passwordFile: string | undefined,
): Promise<Credential> {
  const password = passwordFile === undefined ? "" : await readPasswordFile(passwordFile);
  return readPkcs12(await readFile(path), password);
}

export async function getEmployeeId(
  application: INestApplicationContext,
  login: string,
): Promise<string> {
  const [employee] = await application
    .get(Database)
    .select({ id: employees.id })
    .from(employees)
    .where(eq(employees.login, login));
  if (!employee) throw new Error(`No employee has login ${login}`);
  return employee.id;
}
