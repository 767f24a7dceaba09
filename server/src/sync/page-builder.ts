import type { SyncEntity, SyncPage, SyncRow } from "./sync.schemas.js";

const MAX_PAGE_ENTRY_COUNT = 2000;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

/** A page's rows and deletions. It is full at an entry count or a size, whichever comes first. */
export class PageBuilder {
  readonly changes: Record<SyncEntity, SyncRow<SyncEntity>[]> = {
    employees: [],
    records: [],
    documentTypes: [],
    tasks: [],
    assignments: [],
    documents: [],
    certificates: [],
    notifications: [],
  };
  readonly deletions: SyncPage["deletions"] = [];
  private entryCount = 0;
  private sizeBytes = 0;

  getFreeEntryCount(): number {
    return this.sizeBytes >= MAX_PAGE_BYTES ? 0 : MAX_PAGE_ENTRY_COUNT - this.entryCount;
  }

  addRow(entity: SyncEntity, row: SyncRow<SyncEntity>): void {
    this.changes[entity].push(row);
    this.entryCount += 1;
    this.sizeBytes += Buffer.byteLength(JSON.stringify(row));
  }

  addDeletion(entity: SyncEntity, id: string): void {
    this.deletions.push({ entity, id });
    this.entryCount += 1;
  }

  /** Counts an entry that sends nothing, which bounds the work of one request. */
  skipEntry(): void {
    this.entryCount += 1;
  }
}
