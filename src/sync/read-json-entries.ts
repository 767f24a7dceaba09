import type { SyncAdapters } from "./sync-context";

/** Reads and parses `keys`. An unparsable value is reported, skipped and left in storage. */
export async function readJsonEntries(
  { storage, crashReporter }: SyncAdapters,
  keys: readonly string[],
): Promise<[string, unknown][]> {
  if (keys.length === 0) return [];
  const values = await storage.readValues(keys);
  return keys.flatMap((key, index): [string, unknown][] => {
    try {
      return [[key, JSON.parse(values[index] ?? "")]];
    } catch {
      // The parser's own message quotes the user's text, so it is not reported.
      crashReporter.reportError(new Error(`The value of storage key ${key} is not valid JSON`));
      return [];
    }
  });
}
