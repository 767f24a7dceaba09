import { type ReactElement, useRef, useState } from "react";

import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import type { LocalTask } from "@/sync/views/local-rows";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { ErrorText } from "@/ui/field";

type AbortDialogProps = { task: LocalTask; onClose: () => void };

/** It is open while mounted. */
export function AbortDialog({ task: { id, subject }, onClose }: AbortDialogProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const { haptics } = useAdapters();
  const reportError = useReportError();
  const [hasFailed, setHasFailed] = useState(false);
  const isAbortingRef = useRef(false);

  async function abortTask(): Promise<void> {
    if (isAbortingRef.current) return;
    isAbortingRef.current = true;
    try {
      await outbox.enqueueActions([
        {
          entity: "task",
          op: "update",
          entityId: id,
          payload: { state: "aborted" },
          title: subject,
        },
      ]);
      haptics.playFeedback("warning");
      onClose();
    } catch (error) {
      reportError(error);
      setHasFailed(true);
      isAbortingRef.current = false;
    }
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("tasks.detail.abortTitle")}
      message={t("tasks.detail.abortMessage")}
      confirmLabel={t("tasks.detail.abortConfirm")}
      onConfirm={() => void abortTask()}
      onCancel={onClose}
    >
      {hasFailed && <ErrorText message={t("common.saveFailed")} />}
    </ConfirmDialog>
  );
}
