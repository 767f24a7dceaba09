import { z } from "zod";

import type { SyncEntity, SyncPage } from "@/api/generated/types.gen";
import type { Adapters } from "@/platform/adapters";

import {
  applyTableChange,
  EMPTY_TABLES,
  type ReplicaTables,
  type Row,
  SYNC_ENTITIES,
  type Table,
  type TableChange,
} from "./replica-tables";
import { type Segment, segmentSchema, writeSegment } from "./segment-storage";

const ROWS_PER_COMPACTED_SEGMENT = 2000;
const MAX_EXTRA_SEGMENT_COUNT = 64;

/** The one key that commits a pull: the cursor, and each table's segments in replay order. */
export const manifestSchema = z.object({
  cursor: z.string().nullable(),
  segments: z.partialRecord(z.enum(SYNC_ENTITIES), z.array(segmentSchema)),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ReplicaSnapshot = Manifest & { tables: ReplicaTables };

export const EMPTY_SNAPSHOT: ReplicaSnapshot = { cursor: null, segments: {}, tables: EMPTY_TABLES };

/** Stores the page as new segments. They are unreachable until the result is committed. */
export async function appendPage(
  adapters: Adapters,
  snapshot: ReplicaSnapshot,
  page: SyncPage,
): Promise<ReplicaSnapshot> {
  let result: ReplicaSnapshot = { ...snapshot, cursor: page.cursor };
  for (const entity of SYNC_ENTITIES) {
    const rows = page.changes[entity];
    const deletedIds = page.deletions
      .filter((deletion) => deletion.entity === entity)
      .map(({ id }) => id);
    if (rows.length + deletedIds.length > 0)
      result = await appendChange(adapters, result, entity, { rows, deletedIds });
  }
  return result;
}

async function appendChange<Entity extends SyncEntity>(
  adapters: Adapters,
  snapshot: ReplicaSnapshot,
  entity: Entity,
  change: TableChange<Entity>,
): Promise<ReplicaSnapshot> {
  const table = new Map<string, Row<Entity>>(snapshot.tables[entity]);
  applyTableChange(table, change);
  const storedSegments = snapshot.segments[entity] ?? [];
  const extraSegmentCount = storedSegments.length - table.size / ROWS_PER_COMPACTED_SEGMENT;
  const segments =
    extraSegmentCount > MAX_EXTRA_SEGMENT_COUNT
      ? await writeCompactedTable<Entity>(adapters, table)
      : [...storedSegments, await writeSegment(adapters, change)];
  return {
    ...snapshot,
    segments: { ...snapshot.segments, [entity]: segments },
    tables: { ...snapshot.tables, [entity]: table },
  };
}

async function writeCompactedTable<Entity extends SyncEntity>(
  adapters: Adapters,
  table: Table<Entity>,
): Promise<Segment[]> {
  const rows = [...table.values()];
  const segments: Segment[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_COMPACTED_SEGMENT) {
    const segmentRows = rows.slice(start, start + ROWS_PER_COMPACTED_SEGMENT);
    segments.push(await writeSegment<Entity>(adapters, { rows: segmentRows, deletedIds: [] }));
  }
  return segments;
}
