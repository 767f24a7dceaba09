import { createSelector } from "@reduxjs/toolkit";
import type { ZodType } from "zod";

import { DEVICE_VALUE_PREFIX, USER_VALUE_PREFIX } from "../storage-keys";

type StoredValuesState = { storedValues: Readonly<Record<string, unknown>> };

export type StoredValue<Value> = {
  storageKey: string;
  selectValue: (state: StoredValuesState) => Value;
};

export type StoredCollection<Value> = {
  getStorageKey: (id: string) => string;
  selectEntries: (state: StoredValuesState) => ReadonlyMap<string, Value>;
};

/** One small JSON value, such as a setting. Sign-out deletes those in the `account` scope. */
export function defineStoredValue<Value>(options: {
  key: string;
  scope: "device" | "account";
  schema: ZodType<Value>;
  defaultValue: NoInfer<Value>;
}): StoredValue<Value> {
  const { key, scope, schema, defaultValue } = options;
  const storageKey = (scope === "device" ? DEVICE_VALUE_PREFIX : USER_VALUE_PREFIX) + key;
  const selectValue = createSelector(
    [(state: StoredValuesState) => state.storedValues[storageKey]],
    (value) => {
      const parsed = schema.safeParse(value);
      return parsed.success ? parsed.data : defaultValue;
    },
  );
  return { storageKey, selectValue };
}

/** The account's JSON values by id, such as drafts, each under its own storage key. */
export function defineStoredCollection<Value>(options: {
  key: string;
  schema: ZodType<Value>;
}): StoredCollection<Value> {
  const prefix = `${USER_VALUE_PREFIX}${options.key}/`;
  const selectEntries = createSelector(
    [(state: StoredValuesState) => state.storedValues],
    (values) => {
      const entries = new Map<string, Value>();
      for (const [storageKey, value] of Object.entries(values)) {
        if (!storageKey.startsWith(prefix)) continue;
        const parsed = options.schema.safeParse(value);
        if (parsed.success) entries.set(storageKey.slice(prefix.length), parsed.data);
      }
      return entries;
    },
  );
  return { getStorageKey: (id) => prefix + id, selectEntries };
}
