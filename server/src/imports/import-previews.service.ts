import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";

import { Database } from "../database/database.js";
import { matchByLogin } from "../employees/employee-queries.js";
import { planUpsert } from "../employees/upsert-plan.js";
import type { Encoding } from "./csv-reader.js";
import { readEmployeeFile } from "./employee-file.js";
import { imports } from "./imports.tables.js";
import { readRecordFile } from "./record-file.js";
import { planRecords } from "./record-plan.js";
import type { RowError } from "./row-parser.js";

const SAMPLE_ROW_COUNT = 50;

type Upload = { fileName: string; file: Buffer; encoding: Encoding };
export type PreviewOutcome = { id: string } | { errors: RowError[] };

/** Stores a file's rows for `ImportsService`, unless one of them has an error. */
@Injectable()
export class ImportPreviewsService {
  constructor(private readonly database: Database) {}

  async previewEmployees({ fileName, file, encoding }: Upload): Promise<PreviewOutcome> {
    const { rows, errors, ignoredColumns } = await readEmployeeFile(file, encoding);
    if (errors.length > 0) return { errors };
    const { inputs, stored } = await matchByLogin(this.database, rows);
    const { createdProfiles, changedProfiles, deactivatedIds } = planUpsert(inputs, stored);
    const preview = {
      rowCount: rows.length,
      createdCount: createdProfiles.length,
      updatedCount: changedProfiles.length - createdProfiles.length,
      deactivatedCount: deactivatedIds.length,
      ignoredColumns,
      employees: rows.slice(0, SAMPLE_ROW_COUNT),
      records: [],
    };
    return this.storeImport({ fileName, preview, employeeRows: rows });
  }

  async previewRecords(
    { fileName, file, encoding }: Upload,
    directoryName: string,
  ): Promise<PreviewOutcome> {
    const { rows, errors } = await readRecordFile(file, encoding);
    if (errors.length > 0) return { errors };
    const plan = await planRecords(this.database, directoryName, rows);
    if (plan.errors.length > 0) return { errors: plan.errors };
    const preview = {
      rowCount: rows.length,
      createdCount: plan.createdCount,
      updatedCount: plan.changedRecords.length - plan.createdCount,
      deactivatedCount: 0,
      ignoredColumns: [],
      employees: [],
      records: rows.slice(0, SAMPLE_ROW_COUNT).map(({ row }) => row),
    };
    return this.storeImport({ fileName, directoryName, preview, recordRows: rows });
  }

  private async storeImport(
    values: Omit<typeof imports.$inferInsert, "id">,
  ): Promise<PreviewOutcome> {
    const id = randomUUID();
    await this.database.insert(imports).values({ ...values, id });
    return { id };
  }
}
