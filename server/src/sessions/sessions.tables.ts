import { index, pgTable } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import { devices } from "../devices/devices.tables.js";
import { employees } from "../employees/employees.tables.js";

/** An ended session keeps its row, so that its token can still learn of a wipe. */
export const sessions = pgTable(
  "sessions",
  {
    tokenHash: idColumn().primaryKey(),
    employeeId: idColumn()
      .notNull()
      .references(() => employees.id),
    deviceId: idColumn()
      .notNull()
      .references(() => devices.id),
    renewedAt: timestampColumn().notNull().defaultNow(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [
    index("sessions_employee_index").on(table.employeeId),
    index("sessions_device_index").on(table.deviceId),
  ],
);
