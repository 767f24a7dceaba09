import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { and, eq, isNotNull, isNull, lt, sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { Database, type Executor } from "../database/database.js";
import { DirectoriesService } from "../directories/directories.service.js";
import { EmployeesService } from "../employees/employees.service.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { ProblemError } from "../problems/problem-error.js";
import { toPendingPassword } from "./import-passwords.service.js";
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
    private readonly changeFeed: ChangeFeed,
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
    const summary = await this.getImport(importId);
    if (summary.directoryName === null) await this.applyEmployees(importId, actor);
    else await this.applyRecords(importId, summary.directoryName, actor);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async purgeOldImports(): Promise<void> {
    await this.database
      .delete(imports)
      .where(and(isNull(pendingPasswords), lt(imports.createdAt, sql`now() - interval '1 day'`)));
  }

  /** A concurrent call matches the same logins, so it creates nobody. */
  private async applyEmployees(importId: string, actor: Actor): Promise<void> {
    const [row] = await this.database.select().from(imports).where(eq(id, importId));
    if (!row?.employeeRows) return;
    await this.employeesService.importEmployees(
      row.employeeRows,
      actor,
      ({ transaction }, { issuedPasswords }) => {
        const passwords = issuedPasswords.map(toPendingPassword);
        return markApplied(transaction, importId, passwords.length > 0 ? passwords : null);
      },
    );
  }

  /** The row lock stops a concurrent call from creating each record again under another id. */
  private applyRecords(importId: string, name: string, actor: Actor): Promise<void> {
    return this.changeFeed.runTransaction(async (context) => {
      const { transaction } = context;
      const [row] = await transaction.select().from(imports).where(eq(id, importId)).for("update");
      if (!row?.recordRows) return;
      const { changedRecords, errors } = await planRecords(transaction, name, row.recordRows);
      if (errors.length > 0)
        throw new ProblemError(
          "id_conflict",
          `records changed after the preview of import ${importId}`,
        );
      await this.directoriesService.writeRecords(context, actor, {
        records: changedRecords,
        deletedIds: [],
      });
      await markApplied(transaction, importId, null);
    });
  }
}
