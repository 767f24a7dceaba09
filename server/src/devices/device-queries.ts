import { and, count, desc, eq, exists, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Executor } from "../database/database.js";
import { employees } from "../employees/employees.tables.js";
import { IS_LIVE_SESSION } from "../sessions/session-queries.js";
import { sessions } from "../sessions/sessions.tables.js";
import { devices, type DeviceRow } from "./devices.tables.js";

export interface DeviceSummary extends DeviceRow {
  login: string;
  employeeName: string;
  isSignedIn: boolean;
}

export interface DeviceFilter {
  employeeId?: string;
  login?: string;
  /** May refer to the tables `devices` and `employees`. */
  condition?: SQL;
  limit?: number;
  offset?: number;
}

/** Newest first. */
export function selectDevices(executor: Executor, filter: DeviceFilter): Promise<DeviceSummary[]> {
  const liveSessions = executor
    .select()
    .from(sessions)
    .where(and(eq(sessions.deviceId, devices.id), IS_LIVE_SESSION));
  return executor
    .select({
      ...getTableColumns(devices),
      login: employees.login,
      employeeName: employees.name,
      isSignedIn: sql<boolean>`${exists(liveSessions)}`,
    })
    .from(devices)
    .innerJoin(employees, eq(employees.id, devices.employeeId))
    .where(
      and(
        filter.condition,
        filter.employeeId === undefined ? undefined : eq(employees.id, filter.employeeId),
        filter.login === undefined ? undefined : eq(employees.login, filter.login),
      ),
    )
    .orderBy(desc(devices.createdAt), devices.id)
    .limit(filter.limit ?? Number.MAX_SAFE_INTEGER)
    .offset(filter.offset ?? 0);
}

export async function countDevices(
  executor: Executor,
  condition: SQL | undefined,
): Promise<number> {
  const [{ deviceCount }] = await executor
    .select({ deviceCount: count() })
    .from(devices)
    .innerJoin(employees, eq(employees.id, devices.employeeId))
    .where(condition);
  return deviceCount;
}
