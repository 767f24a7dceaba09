import type { SyncChanges, SyncEntity } from "@/api/generated/types.gen";

export type Row<Entity extends SyncEntity> = SyncChanges[Entity][number];
export type Table<Entity extends SyncEntity> = ReadonlyMap<string, Row<Entity>>;

/** The rows that the gateway confirmed, by id. A table is replaced, never mutated. */
export type ReplicaTables = { [Entity in SyncEntity]: Table<Entity> };

export type TableChange<Entity extends SyncEntity> = {
  rows: readonly Row<Entity>[];
  deletedIds: readonly string[];
};

export const SYNC_ENTITIES = [
  "assignments",
  "employees",
  "tasks",
  "documents",
  "documentTypes",
  "records",
  "certificates",
  "notifications",
] as const satisfies readonly SyncEntity[];

export const EMPTY_TABLES: ReplicaTables = {
  assignments: new Map(),
  employees: new Map(),
  tasks: new Map(),
  documents: new Map(),
  documentTypes: new Map(),
  records: new Map(),
  certificates: new Map(),
  notifications: new Map(),
};

export function applyTableChange<Entity extends SyncEntity>(
  table: Map<string, Row<Entity>>,
  change: TableChange<Entity>,
): void {
  for (const row of change.rows) table.set(row.id, row);
  for (const id of change.deletedIds) table.delete(id);
}
