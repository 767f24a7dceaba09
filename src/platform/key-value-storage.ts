export type StorageEntry = readonly [key: string, json: string];

/** Every value is JSON text, so an implementation may pad it with trailing spaces. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with `null` for an absent key. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each entry is written atomically; the batch is not, because iOS writes key by key. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}
