import type { ReactElement } from "react";

import { SyncBanner } from "@/features/sync-status/sync-banner";

/** What stands above the first group and scrolls with the list. */
export function InboxNotices(): ReactElement {
  return (
    <>
      <SyncBanner />
    </>
  );
}
