import { json, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import type { EmployeeFields } from "../employees/employees.schemas.js";
import type { RecordRow } from "./record-file.js";
import type { NumberedRow } from "./row-parser.js";

export type ImportPreview = {
  rowCount: number;
  createdCount: number;
  updatedCount: number;
  deactivatedCount: number;
  ignoredColumns: string[];
  employees: EmployeeFields[];
  records: RecordRow[];
};

export type PendingPassword = { id: string; hash: string };

/** An import between its preview and its end, stored so that any instance can continue it. */
export const imports = pgTable("imports", {
  id: idColumn().primaryKey(),
  fileName: text().notNull(),
  /** Null for an import of employees. */
  directoryName: text(),
  preview: json().$type<ImportPreview>().notNull(),
  employeeRows: json().$type<EmployeeFields[]>(),
  recordRows: json().$type<NumberedRow<RecordRow>[]>(),
  /** The created employees, until their passwords are downloaded. */
  pendingPasswords: json().$type<PendingPassword[]>(),
  createdAt: timestampColumn().notNull().defaultNow(),
  appliedAt: timestampColumn(),
});
