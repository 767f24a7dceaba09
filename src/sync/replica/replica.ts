import type { SyncEntity } from "@/api/generated/types.gen";

import { filterKeys, MANIFEST_KEY, SEGMENT_PREFIX } from "../storage-keys";
import type { SyncContext } from "../sync-context";
import { setReplicaTables } from "./replica-slice";
import { EMPTY_SNAPSHOT, manifestSchema, type ReplicaSnapshot } from "./replica-snapshot";
import { applyTableChange, type Row } from "./replica-tables";
import { listSegmentKeys, readSegment } from "./segment-storage";

export type Replica = {
  loadManifest: () => Promise<void>;
  loadTables: (entities: readonly SyncEntity[]) => Promise<void>;
  getSnapshot: () => ReplicaSnapshot;
  commitSnapshot: (snapshot: ReplicaSnapshot) => Promise<void>;
  clearSnapshot: () => void;
};

export function createReplica({ adapters, store }: SyncContext): Replica {
  const { storage, crashReporter } = adapters;
  let current = EMPTY_SNAPSHOT;

  /** What did load stays readable; without a cursor, the next pull downloads everything again. */
  async function loadOrInvalidate(partName: string, loadPart: () => Promise<void>): Promise<void> {
    try {
      await loadPart();
    } catch {
      // A parser's own message quotes the user's text, so it is not reported.
      crashReporter.reportError(new Error(`Replica part ${partName} is unreadable`));
      current = { ...current, cursor: null };
    }
  }

  async function loadTable<Entity extends SyncEntity>(entity: Entity): Promise<void> {
    const table = new Map<string, Row<Entity>>();
    for (const segment of current.segments[entity] ?? []) {
      applyTableChange(table, await readSegment<Entity>(adapters, segment));
    }
    current = { ...current, tables: { ...current.tables, [entity]: table } };
  }

  async function removeUnreachableSegments(): Promise<void> {
    const reachableKeys = new Set(Object.values(current.segments).flat().flatMap(listSegmentKeys));
    const keys = filterKeys(await storage.listKeys(), SEGMENT_PREFIX).filter(
      (key) => !reachableKeys.has(key),
    );
    if (keys.length > 0) await storage.removeKeys(keys);
  }

  return {
    getSnapshot: () => current,
    clearSnapshot() {
      current = EMPTY_SNAPSHOT;
    },
    loadManifest: () =>
      loadOrInvalidate("manifest", async () => {
        const [json] = await storage.readValues([MANIFEST_KEY]);
        if (json) current = { ...EMPTY_SNAPSHOT, ...manifestSchema.parse(JSON.parse(json)) };
      }),
    async loadTables(entities) {
      for (const entity of entities) await loadOrInvalidate(entity, () => loadTable(entity));
      store.dispatch(setReplicaTables(current.tables));
    },
    async commitSnapshot(snapshot) {
      const { cursor, segments, tables } = snapshot;
      if (cursor === current.cursor && tables === current.tables) return;
      await storage.writeEntries([[MANIFEST_KEY, JSON.stringify({ cursor, segments })]]);
      current = snapshot;
      store.dispatch(setReplicaTables(tables));
      await removeUnreachableSegments();
    },
  };
}
