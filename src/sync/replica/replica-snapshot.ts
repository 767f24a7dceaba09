import { z } from "zod";

import type { ReceivedPage } from "@/api/sync-page";

import type { SyncAdapters } from "../sync-context";
import {
  applyChangeSets,
  buildChangeSet,
  EMPTY_TABLES,
  type ReplicaTables,
  SYNC_ENTITIES,
  type Table,
} from "./replica-tables";
import { type Segment, segmentSchema, writeSegment } from "./segment-storage";

const ROWS_PER_COMPACTED_SEGMENT = 2000;
const MAX_APPENDED_PULL_COUNT = 64;
const INBOX_SEGMENT_ROW_COUNT = 50;
/** Sorts after every ISO date. */
const NO_DEADLINE = "~";

/** The one key that commits a pull. */
export const manifestSchema = z.object({
  cursor: z.string().nullable(),
  /** Replayed in this order, they give the tables. */
  segments: z.array(segmentSchema),
  /** The pulls that have added segments since the tables were last written whole. */
  appendedPullCount: z.number(),
  /** A copy of the most urgent open assignments, which Inbox draws while the rest loads. */
  inboxSegment: segmentSchema.nullable(),
});

export type ReplicaSnapshot = z.infer<typeof manifestSchema> & { tables: ReplicaTables };

export const EMPTY_SNAPSHOT: ReplicaSnapshot = {
  cursor: null,
  segments: [],
  appendedPullCount: 0,
  inboxSegment: null,
  tables: EMPTY_TABLES,
};

/** Stores the page as new segments. They are unreachable until the result is committed. */
export async function appendPage(
  adapters: SyncAdapters,
  snapshot: ReplicaSnapshot,
  { page, json }: ReceivedPage,
): Promise<ReplicaSnapshot> {
  const tables = applyChangeSets(snapshot.tables, [page]);
  if (tables === snapshot.tables) return { ...snapshot, cursor: page.cursor };

  const isCompactionDue = snapshot.appendedPullCount >= MAX_APPENDED_PULL_COUNT;
  const segments = isCompactionDue
    ? await writeCompactedTables(adapters, tables)
    : [...snapshot.segments, await writeSegment(adapters, json)];
  const appendedPullCount = isCompactionDue
    ? 0
    : snapshot.appendedPullCount + (page.hasMore ? 0 : 1);
  const inboxSegment =
    tables.assignments === snapshot.tables.assignments
      ? snapshot.inboxSegment
      : await writeInboxSegment(adapters, tables.assignments);
  return { cursor: page.cursor, segments, appendedPullCount, inboxSegment, tables };
}

async function writeCompactedTables(
  adapters: SyncAdapters,
  tables: ReplicaTables,
): Promise<Segment[]> {
  const segments: Segment[] = [];
  for (const entity of SYNC_ENTITIES) {
    const rows = [...tables[entity].values()];
    for (let start = 0; start < rows.length; start += ROWS_PER_COMPACTED_SEGMENT) {
      const changeSet = buildChangeSet(
        entity,
        rows.slice(start, start + ROWS_PER_COMPACTED_SEGMENT),
      );
      segments.push(await writeSegment(adapters, JSON.stringify(changeSet)));
    }
  }
  return segments;
}

function writeInboxSegment(
  adapters: SyncAdapters,
  assignments: Table<"assignments">,
): Promise<Segment> {
  const rows = [...assignments.values()]
    .filter(({ state }) => state !== "completed")
    .sort((first, second) =>
      (first.deadline ?? NO_DEADLINE) < (second.deadline ?? NO_DEADLINE) ? -1 : 1,
    )
    .slice(0, INBOX_SEGMENT_ROW_COUNT);
  return writeSegment(adapters, JSON.stringify(buildChangeSet("assignments", rows)));
}
