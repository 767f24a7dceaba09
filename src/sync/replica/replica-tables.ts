import type { SyncChanges, SyncEntity, SyncPage } from "@/api/generated/types.gen";

import { LayeredMap } from "./layered-map";

export type Row<Entity extends SyncEntity> = SyncChanges[Entity][number];
export type Table<Entity extends SyncEntity> = ReadonlyMap<string, Row<Entity>>;

/** The rows that the gateway confirmed, by id. A table is replaced, never mutated. */
export type ReplicaTables = { [Entity in SyncEntity]: Table<Entity> };

export type ChangeSet = Pick<SyncPage, "changes" | "deletions">;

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

const NO_CHANGES: SyncChanges = {
  assignments: [],
  employees: [],
  tasks: [],
  documents: [],
  documentTypes: [],
  records: [],
  certificates: [],
  notifications: [],
};

/** Returns `tables` itself when the change sets are empty. Unchanged tables keep their identity. */
export function applyChangeSets(
  tables: ReplicaTables,
  changeSets: readonly ChangeSet[],
): ReplicaTables {
  let result = tables;
  for (const entity of SYNC_ENTITIES) {
    const table = applyTableChanges(tables, entity, changeSets);
    if (table !== tables[entity]) result = { ...result, [entity]: table };
  }
  return result;
}

function applyTableChanges<Entity extends SyncEntity>(
  tables: ReplicaTables,
  entity: Entity,
  changeSets: readonly ChangeSet[],
): Table<Entity> {
  let copy: LayeredMap<Row<Entity>> | undefined;
  for (const { changes, deletions } of changeSets) {
    const tableDeletions = deletions.filter((deletion) => deletion.entity === entity);
    if (changes[entity].length + tableDeletions.length === 0) continue;
    copy ??= new LayeredMap<Row<Entity>>(tables[entity]);
    for (const row of changes[entity]) copy.set(row.id, row);
    for (const { id } of tableDeletions) copy.delete(id);
  }
  return copy ?? tables[entity];
}

export function buildChangeSet<Entity extends SyncEntity>(
  entity: Entity,
  rows: Row<Entity>[],
): ChangeSet {
  return { changes: { ...NO_CHANGES, [entity]: rows }, deletions: [] };
}
