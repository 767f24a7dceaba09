import type { ReactElement } from "react";

import { useExclusiveTask } from "@/features/files/use-exclusive-task";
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
  const { runTask, isRunning, errorMessage } = useExclusiveTask();

  async function abortTask(): Promise<void> {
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
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("tasks.detail.abortTitle")}
      message={t("tasks.detail.abortMessage")}
      confirmLabel={t("tasks.detail.abortConfirm")}
      isLoading={isRunning}
      onConfirm={() => runTask(abortTask)}
      onCancel={onClose}
    >
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </ConfirmDialog>
  );
}
