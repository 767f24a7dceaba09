import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { Card } from "@/ui/card";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { IconButton } from "@/ui/icon-button";
import { ListRow } from "@/ui/list-row";
import { FileTile } from "@/ui/tiles";

import { type DraftFile, getDraftFileName } from "./document-draft";

type ChosenFileProps = { file: DraftFile; onRemove: () => void };

export function ChosenFile({ file, onRemove }: ChosenFileProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const isStored = file.kind === "stored";
  const title = isStored ? file.fileName : t(`documents.new.sources.${file.kind}`);
  return (
    <>
      <Card>
        <ListRow
          leading={<FileTile fileName={getDraftFileName(file, title)} />}
          title={title}
          subtitle={isStored ? formatFileSize(file.sizeBytes) : t("documents.new.blankHint")}
          action={
            <IconButton
              icon={Cancel01Icon}
              iconSize={20}
              color="textSecondary"
              label={t("common.remove", { name: title })}
              onPress={isStored ? () => setIsConfirming(true) : onRemove}
            />
          }
        />
      </Card>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("documents.new.removeFileTitle")}
        message={t("documents.new.removeFileMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={onRemove}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
