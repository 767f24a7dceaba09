import { Injectable } from "@nestjs/common";
import { and, desc, eq, exists, inArray, ne, type SQL, sql } from "drizzle-orm";

import { Database } from "../../database/database.js";
import { loginSchema } from "../../employees/employees.schemas.js";
import {
  type EmployeeProfile,
  employees,
  getNameSortKey,
} from "../../employees/employees.tables.js";
import { ProblemError } from "../../problems/problem-error.js";
import { IS_LIVE_SESSION } from "../../sessions/session-queries.js";
import { sessions } from "../../sessions/sessions.tables.js";
import { FieldError } from "../http/form-submission.js";
import { type ListRequest, matchWords, type RowPage } from "../http/paging.js";
import type { Choice } from "../ui/fields.js";
import { messages } from "./employees.messages.js";

const SUGGESTION_COUNT = 500;
const { id, login, name, department, position, active } = employees;

export type EmployeeSummary = EmployeeProfile & {
  hasSeat: boolean;
  hasPassword: boolean;
  hasOneTimePassword: boolean;
};

@Injectable()
export class EmployeeLookupService {
  constructor(private readonly database: Database) {}

  async listEmployees({ query, offset, limit }: ListRequest): Promise<RowPage<EmployeeSummary>> {
    const condition = matchWords(query, [name, login, department, position]);
    const [rows, totalCount] = await Promise.all([
      this.selectSummaries(condition, offset, limit),
      this.database.$count(employees, condition),
    ]);
    return { rows, totalCount };
  }

  async getEmployee(employeeId: string): Promise<EmployeeSummary> {
    const [employee] = await this.selectSummaries(eq(id, employeeId), 0, 1);
    if (!employee) throw new ProblemError("not_found", `employee ${employeeId} does not exist`);
    return employee;
  }

  /** Reports an unknown or inactive login beside the form field `login`. */
  async getActiveId(typedLogin: string): Promise<string> {
    const condition = and(
      eq(login, loginSchema.safeParse(typedLogin).data ?? ""),
      eq(active, true),
    );
    const [employee] = await this.database.select({ id }).from(employees).where(condition);
    if (!employee) throw new FieldError("login", messages.unknownLogin);
    return employee.id;
  }

  /** Colleagues from the same department come first. */
  suggestSuccessors(employee: EmployeeProfile): Promise<Choice[]> {
    return this.database
      .select({ value: login, label: name })
      .from(employees)
      .where(and(eq(active, true), ne(id, employee.id)))
      .orderBy(desc(eq(department, employee.department)), getNameSortKey(name))
      .limit(SUGGESTION_COUNT);
  }

  private selectSummaries(
    condition: SQL | undefined,
    offset: number,
    limit: number,
  ): Promise<EmployeeSummary[]> {
    // Skipping rows by id alone spares the session lookup for each of them.
    const pageIds = this.database
      .select({ id })
      .from(employees)
      .where(condition)
      .orderBy(getNameSortKey(name), id)
      .offset(offset)
      .limit(limit);
    const liveSessions = this.database
      .select()
      .from(sessions)
      .where(and(eq(sessions.employeeId, id), IS_LIVE_SESSION));
    return this.database
      .select({
        id,
        login,
        name,
        department,
        position,
        active,
        hasSeat: sql<boolean>`${exists(liveSessions)}`,
        hasPassword: sql<boolean>`${employees.passwordHash} is not null`,
        hasOneTimePassword: sql<boolean>`${employees.oneTimePasswordHash} is not null`,
      })
      .from(employees)
      .where(inArray(id, pageIds))
      .orderBy(getNameSortKey(name), id);
  }
}
