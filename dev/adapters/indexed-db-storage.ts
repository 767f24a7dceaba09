import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

import type { KeyValueStorage } from "@/platform/key-value-storage";

/** IndexedDB, because `localStorage` holds about 5 MB and a replica can be ten times that. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore("paraph-storage", "values");
  return {
    listKeys: () => keys<string>(store),
    async readValues(storageKeys) {
      const values = await getMany<string | undefined>([...storageKeys], store);
      return values.map((value) => value ?? null);
    },
    writeEntries: (entries) =>
      setMany(
        entries.map(([key, json]) => [key, json]),
        store,
      ),
    removeKeys: (storageKeys) => delMany([...storageKeys], store),
  };
}
