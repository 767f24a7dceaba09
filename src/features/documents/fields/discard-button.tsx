import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";
import { ConfirmDialog } from "@/ui/confirm-dialog";

/** Removes a form's draft after a confirmation. */
export function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t("documents.fields.discard")}
        accessibilityLabel={t("documents.fields.discardChanges")}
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
