import { createHash, randomUUID } from "node:crypto";

import type {
  DeviceStatus,
  OutboxRequest,
  Receipt,
  SignRequest,
  StoredFile,
  SyncChanges,
  SyncDeletion,
  SyncEntity,
  SyncPage,
} from "@/api/generated";

type Revision = { rows: Partial<SyncChanges>; deletions: SyncDeletion[] };

/** An append-only list of revisions; a cursor holds this store's epoch and the list's length. */
export class FakeStore {
  readonly receivedItems: (OutboxRequest | SignRequest)[] = [];
  readonly receipts = new Map<string, Receipt>();
  readonly files = new Map<string, Uint8Array>();
  readonly deviceStatus: DeviceStatus = {
    backendVersion: "5.0.0",
    hasProviderLicence: false,
    isAppLockRequired: false,
  };
  private readonly epoch = randomUUID();
  private readonly revisions: Revision[] = [];

  upsertRows(rows: Partial<SyncChanges>): void {
    this.revisions.push({ rows, deletions: [] });
  }

  deleteRow(entity: SyncEntity, id: string): void {
    this.revisions.push({ rows: {}, deletions: [{ entity, id }] });
  }

  saveFile(storageKey: string, bytes: Uint8Array): StoredFile {
    this.files.set(storageKey, bytes);
    const hashSha256 = createHash("sha256").update(bytes).digest("hex");
    return { storageKey, hashSha256, sizeBytes: bytes.length };
  }

  getRows(): SyncChanges {
    return this.getChanges(null).changes;
  }

  getChanges(cursor: string | null): SyncPage {
    const [epoch, revisionCount] = cursor?.split(":") ?? [this.epoch, 0];
    const isSameEpoch = epoch === this.epoch;
    const revisions = this.revisions.slice(isSameEpoch ? Number(revisionCount) : 0);
    const deletions: SyncDeletion[] = [];

    function collectRows<Entity extends SyncEntity>(entity: Entity): SyncChanges[Entity][number][] {
      const rowsById = new Map<string, SyncChanges[Entity][number] | null>();
      for (const revision of revisions) {
        for (const row of revision.rows[entity] ?? []) rowsById.set(row.id, row);
        for (const deletion of revision.deletions) {
          if (deletion.entity === entity) rowsById.set(deletion.id, null);
        }
      }
      for (const [id, row] of rowsById) if (row === null) deletions.push({ entity, id });
      return [...rowsById.values()].filter((row) => row !== null);
    }

    return {
      cursor: `${this.epoch}:${this.revisions.length}`,
      hasMore: false,
      remainingCount: 0,
      reset: isSameEpoch ? null : "restored",
      changes: {
        employees: collectRows("employees"),
        records: collectRows("records"),
        documentTypes: collectRows("documentTypes"),
        tasks: collectRows("tasks"),
        assignments: collectRows("assignments"),
        documents: collectRows("documents"),
        certificates: collectRows("certificates"),
        notifications: collectRows("notifications"),
      },
      deletions,
      deviceStatus: this.deviceStatus,
    };
  }
}
