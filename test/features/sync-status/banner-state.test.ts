import { listBannerStates } from "@/features/sync-status/banner-state";

const IDLE = {
  connection: "online",
  problem: null,
  pendingCount: 0,
  failedCount: 0,
  hasDelayedItem: false,
  isServerRestored: false,
} as const;

it("shows nothing for a change that is about to be sent", () => {
  expect(listBannerStates({ ...IDLE, pendingCount: 1 })).toEqual([]);
});

it("counts the pending changes once one of them is delayed", () => {
  expect(listBannerStates({ ...IDLE, pendingCount: 2, hasDelayedItem: true })).toEqual([
    { kind: "pending", count: 2 },
  ]);
});

it("shows failed changes beside the offline state", () => {
  expect(
    listBannerStates({ ...IDLE, connection: "offline", pendingCount: 3, failedCount: 1 }),
  ).toEqual([
    { kind: "offline", count: 3 },
    { kind: "failed", count: 1 },
  ]);
});

it("keeps asking for sign-in while offline", () => {
  expect(listBannerStates({ ...IDLE, connection: "offline", problem: "sessionExpired" })).toEqual([
    { kind: "sessionExpired" },
  ]);
});
