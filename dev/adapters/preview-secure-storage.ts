import { createStore, del, get, set } from "idb-keyval";

import type { SecureStorage } from "@/platform/secure-storage";

/** A browser has no keychain: the preview stores its secrets unencrypted. */
export function createPreviewSecureStorage(): SecureStorage {
  const store = createStore("paraph-secure-storage", "values");
  return {
    readValue: async (key) => (await get<string>(key, store)) ?? null,
    writeValue: (key, value) => set(key, value, store),
    removeValue: (key) => del(key, store),
  };
}
