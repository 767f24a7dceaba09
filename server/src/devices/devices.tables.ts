import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import { employees } from "../employees/employees.tables.js";

export const devices = pgTable(
  "devices",
  {
    id: idColumn().primaryKey(),
    /** The employee who last signed in on the device. */
    employeeId: idColumn()
      .notNull()
      .references(() => employees.id),
    platform: text().notNull(),
    model: text().notNull(),
    appVersion: text().notNull(),
    hasProviderLicence: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull().defaultNow(),
    lastSyncAt: timestampColumn(),
    wipedAt: timestampColumn(),
  },
  (table) => [index("devices_employee_index").on(table.employeeId)],
);

export type DeviceRow = typeof devices.$inferSelect;
