import type { StoredCollection, StoredValue } from "@/sync/stored-values/definitions";

import { useAppSelector, useSyncClient } from "./app-state-provider";

/** The setter's promise rejects when the value could not be stored. */
export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, (value: Value) => Promise<void>] {
  const { storedValues } = useSyncClient();
  const value = useAppSelector(definition.selectValue);
  return [value, (newValue) => storedValues.setValue(definition, newValue)];
}

type CollectionAccess<Value> = {
  entries: ReadonlyMap<string, Value>;
  setEntry: (id: string, value: Value) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
};

export function useStoredCollection<Value>(
  collection: StoredCollection<Value>,
): CollectionAccess<Value> {
  const { storedValues } = useSyncClient();
  return {
    entries: useAppSelector(collection.selectEntries),
    setEntry: (id, value) => storedValues.setEntry(collection, id, value),
    removeEntry: (id) => storedValues.removeEntry(collection, id),
  };
}
