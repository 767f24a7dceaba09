import type { ReactElement } from "react";

import { useExclusiveTask } from "@/features/files/use-exclusive-task";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { ErrorText } from "@/ui/field";
import { useShowSnackbar } from "@/ui/snackbar";

import { selectCancellableCreation } from "../document-rules";

type DeleteDialogProps = { document: LocalDocument; onCancel: () => void; onDeleted: () => void };

/** It is open while mounted. A draft that was never sent is cancelled without a request. */
export function DeleteDialog({ document, onCancel, onDeleted }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = document;
  const { store, outbox } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const { runTask, isRunning, errorMessage } = useExclusiveTask();

  async function deleteDraft(): Promise<void> {
    const creation = selectCancellableCreation(store.getState(), id);
    const isCancelled = creation !== undefined && (await outbox.undoItems([creation.id]));
    if (!isCancelled) {
      await outbox.enqueueActions([
        { entity: "document", op: "delete", entityId: id, title: name, payload: {} },
      ]);
    }
    showSnackbar({ message: t("documents.deletion.done") });
    onDeleted();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isLoading={isRunning}
      title={t("documents.deletion.title")}
      message={t("documents.deletion.message", { name })}
      confirmLabel={t("common.delete")}
      onConfirm={() => runTask(deleteDraft)}
      onCancel={onCancel}
    >
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </ConfirmDialog>
  );
}
