import { useEffect, useEffectEvent } from "react";

import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { buildOpenMark } from "@/sync/files/open-marks";
import type { LocalDocument } from "@/sync/views/local-rows";

/** Opening a card and then its file is one visit. */
const VISIT_DURATION_MS = 60_000;

/** Puts the document in Recent, and subscribes the device to its changes. */
export function useOpenMark(document: LocalDocument): void {
  const { outbox } = useSyncClient();
  const { clock, crashReporter } = useAdapters();

  const markOpened = useEffectEvent((): void => {
    const nowMs = clock.getTimeMs();
    const { lastOpenedAt } = document;
    if (lastOpenedAt !== null && nowMs - Date.parse(lastOpenedAt) < VISIT_DURATION_MS) return;
    outbox
      .enqueueActions([buildOpenMark(document, nowMs)])
      .catch((error: unknown) => crashReporter.reportError(error));
  });

  useEffect(() => markOpened(), [document.id]);
}
