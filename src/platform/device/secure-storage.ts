import * as SecureStore from "expo-secure-store";

import type { SecureStorage } from "../secure-storage";

// Background sync reads the token while the phone is locked, and no backup may carry it away.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  readValue: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeValue: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
