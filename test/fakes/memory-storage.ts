import type { KeyValueStorage, StorageEntry } from "@/platform/key-value-storage";

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  private remainingWriteCount = Infinity;

  constructor(entries: Iterable<StorageEntry> = []) {
    this.values = new Map(entries);
  }

  setWritesFailing(isFailing: boolean): void {
    this.remainingWriteCount = isFailing ? 0 : Infinity;
  }

  /** Accepts `writeCount` more key writes or removals, so a batch can fail partway as on iOS. */
  failAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  async listKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async readValues(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async writeEntries(entries: readonly StorageEntry[]): Promise<void> {
    for (const [key, json] of entries) {
      this.countWrite(key);
      this.values.set(key, json);
    }
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount === 0) throw new Error(`Simulated write failure for key ${key}`);
    this.remainingWriteCount -= 1;
  }
}
