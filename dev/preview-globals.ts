import type { SyncClient } from "@/sync/sync-client";

/** What the preview exposes to the browser's console and to Playwright. */
export type PreviewGlobals = { client: SyncClient; setOfflineSwitch: (isOn: boolean) => void };

declare global {
  var paraph: PreviewGlobals;
}
