import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { and, eq, isNotNull, isNull, lt, sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { hashOneTimePassword } from "../auth/password-hashing.js";
import { Database, type Executor } from "../database/database.js";
import { DirectoriesService } from "../directories/directories.service.js";
import { EmployeesService } from "../employees/employees.service.js";
import { ProblemError } from "../problems/problem-error.js";
import { imports } from "./imports.tables.js";
import { planRecords } from "./record-plan.js";

type ImportRow = typeof imports.$inferSelect;
export type ImportSummary = Pick<
  ImportRow,
  "id" | "fileName" | "directoryName" | "preview" | "appliedAt"
> & { hasPasswords: boolean };

const { id, fileName, directoryName, preview, appliedAt, pendingPasswords } = imports;
const SUMMARY_COLUMNS = {
  id,
  fileName,
  directoryName,
  preview,
  appliedAt,
  hasPasswords: sql<boolean>`${pendingPasswords} is not null`,
};

async function markApplied(
  executor: Executor,
  importId: string,
  passwords: ImportRow["pendingPasswords"],
): Promise<void> {
  await executor
    .update(imports)
    .set({
      appliedAt: new Date(),
      employeeRows: null,
      recordRows: null,
      pendingPasswords: passwords,
    })
    .where(and(eq(id, importId), isNull(appliedAt)));
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly database: Database,
    private readonly employeesService: EmployeesService,
    private readonly directoriesService: DirectoriesService,
  ) {}

  async getImport(importId: string): Promise<ImportSummary> {
    const [summary] = await this.database
      .select(SUMMARY_COLUMNS)
      .from(imports)
      .where(eq(id, importId));
    if (!summary) throw new ProblemError("not_found", `import ${importId} does not exist`);
    return summary;
  }

  listImportsWithPasswords(): Promise<ImportSummary[]> {
    return this.database
      .select(SUMMARY_COLUMNS)
      .from(imports)
      .where(isNotNull(pendingPasswords))
      .orderBy(appliedAt);
  }

  /** Applies all rows or none. A repeated call changes nothing. */
  async applyImport(importId: string, actor: Actor): Promise<void> {
    const [row] = await this.database.select().from(imports).where(eq(id, importId));
    if (row?.employeeRows) {
      await this.employeesService.importEmployees(
        row.employeeRows,
        actor,
        ({ transaction }, { issuedPasswords }) => {
          const passwords = issuedPasswords.map((issued) => ({
            id: issued.id,
            hash: hashOneTimePassword(issued.oneTimePassword),
          }));
          return markApplied(transaction, importId, passwords.length > 0 ? passwords : null);
        },
      );
    } else if (row?.recordRows && row.directoryName) {
      const { changedRecords, errors } = await planRecords(
        this.database,
        row.directoryName,
        row.recordRows,
      );
      if (errors.length > 0)
        throw new ProblemError(
          "id_conflict",
          `records changed after the preview of import ${importId}`,
        );
      await this.directoriesService.saveRecords(actor, { records: changedRecords, deletedIds: [] });
      await markApplied(this.database, importId, null);
    }
  }

  @Cron(CronExpression.EVERY_HOUR)
  async purgeOldImports(): Promise<void> {
    await this.database
      .delete(imports)
      .where(and(isNull(pendingPasswords), lt(imports.createdAt, sql`now() - interval '1 day'`)));
  }
}
