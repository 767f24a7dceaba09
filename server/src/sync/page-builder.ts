import type { SyncEntity, SyncPage, SyncRow } from "./sync.schemas.js";

const MAX_PAGE_ENTRY_COUNT = 2000;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

type PageHeader = Omit<SyncPage, "changes" | "deletions">;

/**
 * A page's rows and deletions. It is full at an entry count or a size, whichever comes first.
 * Rows are kept as the JSON that was needed to measure them, so none is serialised twice.
 */
export class PageBuilder {
  private readonly changes: Record<SyncEntity, string[]> = {
    employees: [],
    records: [],
    documentTypes: [],
    tasks: [],
    assignments: [],
    documents: [],
    certificates: [],
    notifications: [],
  };
  private readonly deletions: SyncPage["deletions"] = [];
  private entryCount = 0;
  private sizeBytes = 0;

  getFreeEntryCount(): number {
    return this.sizeBytes >= MAX_PAGE_BYTES ? 0 : MAX_PAGE_ENTRY_COUNT - this.entryCount;
  }

  addRow(entity: SyncEntity, row: SyncRow<SyncEntity>): void {
    const json = JSON.stringify(row);
    this.changes[entity].push(json);
    this.entryCount += 1;
    this.sizeBytes += Buffer.byteLength(json);
  }

  addDeletion(entity: SyncEntity, id: string): void {
    this.deletions.push({ entity, id });
    this.entryCount += 1;
  }

  /** Counts an entry that sends nothing, which bounds the work of one request. */
  skipEntry(): void {
    this.entryCount += 1;
  }

  /** Returns the JSON text of a SyncPage. */
  serializePage(header: PageHeader): string {
    const tables = Object.entries(this.changes).map(
      ([entity, rows]) => `"${entity}":[${rows.join(",")}]`,
    );
    const openObject = JSON.stringify({ ...header, deletions: this.deletions }).slice(0, -1);
    return `${openObject},"changes":{${tables.join(",")}}}`;
  }
}
