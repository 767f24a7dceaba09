import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../key-value-storage";

/**
 * iOS keeps values of up to 1,024 characters in one shared manifest, and a crash while a value
 * moves into it loses the key. A longer value always has a file that is replaced atomically.
 */
const MIN_VALUE_LENGTH = 1025;

// AsyncStorage rejects an empty batch, hence the length checks.
export const deviceStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  async readValues(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    // The padding stays: JSON ignores it, and a long value may end in spaces of its own.
    return entries.map(([, json]) => json);
  },
  async writeEntries(entries) {
    if (entries.length === 0) return;
    await AsyncStorage.multiSet(entries.map(([key, json]) => [key, json.padEnd(MIN_VALUE_LENGTH)]));
  },
  async removeKeys(keys) {
    if (keys.length === 0) return;
    await AsyncStorage.multiRemove(keys);
  },
};
