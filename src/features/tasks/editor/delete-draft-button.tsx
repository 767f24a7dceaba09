import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import { type ReactElement, useState } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { IconButton } from "@/ui/icon-button";

import { selectTaskDrafts, taskDraftCollection } from "../task-drafts";

type DeleteDraftButtonProps = { id: string; onDeleted: () => void };

export function DeleteDraftButton({ id, onDeleted }: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const { storedValues } = useSyncClient();
  const showError = useShowError();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasDraft = useAppSelector((state) =>
    selectTaskDrafts(state).some((draft) => draft.id === id),
  );

  function deleteDraft(): void {
    setIsConfirming(false);
    storedValues.removeEntry(taskDraftCollection, id).then(onDeleted, showError);
  }

  return (
    <>
      {hasDraft && (
        <IconButton
          icon={Delete02Icon}
          label={t("tasks.editor.deleteDraft")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("tasks.editor.deleteDraftTitle")}
        message={t("tasks.editor.deleteDraftMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={deleteDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
