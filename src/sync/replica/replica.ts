import { filterKeys, MANIFEST_KEY, SEGMENT_PREFIX } from "../storage-keys";
import type { SyncContext } from "../sync-context";
import { setReplicaTables } from "./replica-slice";
import { EMPTY_SNAPSHOT, manifestSchema, type ReplicaSnapshot } from "./replica-snapshot";
import { applyChangeSets, type ChangeSet, EMPTY_TABLES } from "./replica-tables";
import { listSegmentKeys, readSegment, type Segment } from "./segment-storage";

export type Replica = {
  /** Reads the manifest and shows the most urgent open assignments. */
  loadInbox: () => Promise<void>;
  loadAllTables: () => Promise<void>;
  getSnapshot: () => ReplicaSnapshot;
  commitSnapshot: (snapshot: ReplicaSnapshot) => Promise<void>;
  clearSnapshot: () => void;
};

export function createReplica({ adapters, store }: SyncContext): Replica {
  const { storage, crashReporter } = adapters;
  let current = EMPTY_SNAPSHOT;

  /** What did load stays readable; without a cursor, the next pull downloads everything again. */
  function invalidateCursor(partName: string): void {
    // A parser's own message quotes the user's text, so it is not reported.
    crashReporter.reportError(new Error(`Replica part ${partName} is unreadable`));
    current = { ...current, cursor: null };
  }

  async function loadManifest(): Promise<void> {
    const [json] = await storage.readValues([MANIFEST_KEY]);
    if (json) current = { ...EMPTY_SNAPSHOT, ...manifestSchema.parse(JSON.parse(json)) };
  }

  async function loadSegments(segments: readonly Segment[]): Promise<void> {
    const changeSets: ChangeSet[] = [];
    for (const segment of segments) {
      try {
        changeSets.push(await readSegment(adapters, segment));
      } catch {
        invalidateCursor(segment.id);
      }
    }
    current = { ...current, tables: applyChangeSets(EMPTY_TABLES, changeSets) };
    store.dispatch(setReplicaTables(current.tables));
  }

  async function removeUnreachableSegments(): Promise<void> {
    const reachableKeys = new Set(
      current.segments.concat(current.inboxSegment ?? []).flatMap(listSegmentKeys),
    );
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
    async loadInbox() {
      await loadManifest().catch(() => invalidateCursor("manifest"));
      if (current.inboxSegment) await loadSegments([current.inboxSegment]);
    },
    loadAllTables: () => loadSegments(current.segments),
    async commitSnapshot(snapshot) {
      const { tables, ...manifest } = snapshot;
      if (manifest.cursor === current.cursor && tables === current.tables) return;
      await storage.writeEntries([[MANIFEST_KEY, JSON.stringify(manifest)]]);
      current = snapshot;
      store.dispatch(setReplicaTables(tables));
      await removeUnreachableSegments();
    },
  };
}
