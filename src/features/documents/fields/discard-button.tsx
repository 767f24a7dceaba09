import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { IconButton } from "@/ui/icon-button";

/** Removes a form's draft after a confirmation. */
export function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Delete02Icon}
        label={t("documents.fields.discardChanges")}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        isDestructive
        title={t("documents.fields.discardTitle")}
        message={t("documents.fields.discardMessage")}
        confirmLabel={t("documents.fields.discard")}
        onConfirm={() => {
          setIsOpen(false);
          onDiscard();
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
