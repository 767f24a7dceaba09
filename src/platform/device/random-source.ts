import { getRandomValues, randomUUID } from "expo-crypto";

import type { RandomSource } from "../adapters";

export const deviceRandomSource: RandomSource = {
  createUuid: () => randomUUID(),
  // The module's own `getRandomBytes` can fall back to `Math.random` in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
