export const STORAGE_FAULT_KINDS = [
  "killBeforeWrite",
  "killAfterWrite",
  "writeFailure",
  "slowStorage",
] as const;

export const NETWORK_FAULT_KINDS = [
  "lostRequest",
  "lostResponse",
  "lateRequest",
  "duplicateRequest",
  "slowRequest",
  "slowResponse",
  "errorBeforeCommit",
  "errorAfterCommit",
  "proxyRefusal",
  "captivePortal",
  "throttling",
  "killDuringRequest",
] as const;

/** The network faults that repeat `requestCount` times. The others affect one request. */
export const REPEATING_FAULT_KINDS = ["lostRequest", "lostResponse", "errorBeforeCommit"];

export const ROUTE_PATTERNS = {
  item: /^(POST|DELETE) \/(outbox|sign)/,
  upload: /^PUT \/files/,
  pull: /^GET \/sync/,
  any: /./,
};

export type StorageFault = {
  kind: (typeof STORAGE_FAULT_KINDS)[number];
  /** The number of writes that pass first. `slowStorage` counts reads too. */
  skipCount: number;
  delayStepCount: number;
};

export type NetworkFault = {
  kind: (typeof NETWORK_FAULT_KINDS)[number];
  route: keyof typeof ROUTE_PATTERNS;
  requestCount: number;
  delayStepCount: number;
};

export class InjectedWriteError extends Error {}

/** What a killed process gets from any call: it never continues, so no `finally` block runs. */
export function suspendForever() {
  return new Promise<never>(() => {});
}
