import type { SyncClient } from "@/sync/sync-client";

import type { FakePushChannel } from "./adapters/fake-push-channel";

/** What the preview exposes to the browser's console and to Playwright. */
export type PreviewGlobals = {
  client: SyncClient;
  setOfflineSwitch: (isOn: boolean) => void;
  pushChannel: FakePushChannel;
};

declare global {
  var paraph: PreviewGlobals;
}
