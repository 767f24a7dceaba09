import { readJsonEntries } from "../read-json-entries";
import { selectAccount } from "../session/account-slice";
import { DEVICE_VALUE_PREFIX, filterKeys, USER_PREFIX, USER_VALUE_PREFIX } from "../storage-keys";
import type { SyncContext } from "../sync-context";
import type { StoredCollection, StoredValue } from "./definitions";
import { storedValuesSlice } from "./stored-values-slice";

const { setValues, removeValue } = storedValuesSlice.actions;

/** A write shows in the store at once, and its promise rejects when the storage write fails. */
export type StoredValues = {
  getValue: <Value>(definition: StoredValue<Value>) => Value;
  setValue: <Value>(definition: StoredValue<Value>, value: NoInfer<Value>) => Promise<void>;
  setEntry: <Value>(
    collection: StoredCollection<Value>,
    id: string,
    value: NoInfer<Value>,
  ) => Promise<void>;
  removeEntry: (collection: StoredCollection<unknown>, id: string) => Promise<void>;
};

export async function loadStoredValues(
  { adapters, store }: SyncContext,
  storageKeys: readonly string[],
): Promise<void> {
  const userKeys = selectAccount(store.getState())
    ? filterKeys(storageKeys, USER_VALUE_PREFIX)
    : [];
  const entries = await readJsonEntries(adapters, [
    ...filterKeys(storageKeys, DEVICE_VALUE_PREFIX),
    ...userKeys,
  ]);
  store.dispatch(setValues(Object.fromEntries(entries)));
}

export function createStoredValues({ adapters, store, writeQueue }: SyncContext): StoredValues {
  /** A screen that unmounts because of sign-out may still try to save its draft. */
  function isWritable(key: string): boolean {
    return !key.startsWith(USER_PREFIX) || selectAccount(store.getState()) !== null;
  }

  async function writeValue(key: string, value: unknown): Promise<void> {
    if (!isWritable(key)) return;
    store.dispatch(setValues({ [key]: value }));
    await writeQueue.runTask(async () => {
      if (isWritable(key)) await adapters.storage.writeEntries([[key, JSON.stringify(value)]]);
    });
  }

  return {
    getValue: (definition) => definition.selectValue(store.getState()),
    setValue: (definition, value) => writeValue(definition.storageKey, value),
    setEntry: (collection, id, value) => writeValue(collection.getStorageKey(id), value),
    removeEntry(collection, id) {
      const key = collection.getStorageKey(id);
      store.dispatch(removeValue(key));
      return writeQueue.runTask(() => adapters.storage.removeKeys([key]));
    },
  };
}
