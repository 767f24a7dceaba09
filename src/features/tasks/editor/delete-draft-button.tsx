import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { IconButton } from "@/ui/icon-button";

import { selectTaskDrafts } from "../task-drafts";

type DeleteDraftButtonProps = { id: string; onDelete: () => void };

export function DeleteDraftButton({ id, onDelete }: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation();

  const [isConfirming, setIsConfirming] = useState(false);
  const hasDraft = useAppSelector((state) =>
    selectTaskDrafts(state).some((draft) => draft.id === id),
  );

  function deleteDraft(): void {
    setIsConfirming(false);
    onDelete();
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
