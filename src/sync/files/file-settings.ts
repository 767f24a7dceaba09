import { z } from "zod";

import { defineStoredValue } from "../stored-values/definitions";

export const cacheLimitBytesValue = defineStoredValue({
  key: "cacheLimitBytes",
  scope: "device",
  schema: z.number().positive(),
  defaultValue: 1024 ** 3,
});

/** Applies to automatic downloads only: a file that the user asks for loads on any network. */
export const isPrefetchWifiOnlyValue = defineStoredValue({
  key: "isPrefetchWifiOnly",
  scope: "device",
  schema: z.boolean(),
  defaultValue: false,
});

/** Document ids by the id of each version that the user chose to download for offline use. */
export const pinnedVersionsValue = defineStoredValue({
  key: "pinnedVersions",
  scope: "account",
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
});

/** File hashes, from the least to the most recently opened. */
export const openedHashesValue = defineStoredValue({
  key: "openedHashes",
  scope: "account",
  schema: z.array(z.string()),
  defaultValue: [],
});
