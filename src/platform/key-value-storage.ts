export type StorageEntry = readonly [key: string, json: string];

/** A short value is always the end of a JSON text, so an implementation may pad it with spaces. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`, with `null` for an absent key. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Each entry is written atomically; the batch is not, because iOS writes key by key. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}
