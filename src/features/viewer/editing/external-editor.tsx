import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import LinkSquare02Icon from "@hugeicons/core-free-icons/LinkSquare02Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";

import { FileStateButton } from "@/features/files/file-state-button";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { ScreenHeader } from "@/ui/headers";
import { ListRow } from "@/ui/list-row";
import { FormBody } from "@/ui/screen-body";
import { Section } from "@/ui/section";
import { FileTile } from "@/ui/tiles";
import { Timeline } from "@/ui/timeline";

import { ErrorNotice, UnsavedChangesNotice } from "./editor-notices";
import { useExternalEditing } from "./use-external-editing";

const STEPS = [
  { id: "open", icon: LinkSquare02Icon },
  { id: "return", icon: Tick02Icon },
  { id: "import", icon: FileImportIcon },
] as const;

type ExternalEditorProps = { document: LocalDocument; version: LocalVersion };

export function ExternalEditor({ document, version }: ExternalEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const editing = useExternalEditing(document, version);
  const { changedCopy, errorMessage, isBusy } = editing;
  const size = formatFileSize(version.sizeBytes);
  const steps = STEPS.map((step) => ({
    ...step,
    tone: "neutral" as const,
    title: t(`editor.external.${step.id}Step`),
    subtitle: t(`editor.external.${step.id}Hint`),
  }));
  const mainAction = changedCopy
    ? { label: t("editor.external.saveChanges"), onPress: () => editing.saveCopy(changedCopy) }
    : { label: t("viewer.openExternally"), onPress: editing.openInEditor };

  return (
    <>
      <ScreenHeader title={document.name} navigation="close" />
      {changedCopy && (
        <UnsavedChangesNotice
          message={t("editor.external.hasChanges")}
          onDiscard={editing.discardCopy}
        />
      )}
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      <FormBody>
        <Card>
          <ListRow
            leading={<FileTile fileName={version.fileName} />}
            title={version.fileName}
            subtitle={t("editor.external.version", { number: version.number, size })}
            action={<FileStateButton document={document} version={version} />}
          />
        </Card>
        <Section title={t("editor.external.title")}>
          <Timeline entries={steps} />
        </Section>
        <Button
          variant="tonal"
          icon={FileImportIcon}
          label={t("editor.external.import")}
          isDisabled={isBusy}
          onPress={editing.importEditedFile}
        />
      </FormBody>
      <ActionBar>
        <Button isExpanded isLoading={isBusy} {...mainAction} />
      </ActionBar>
    </>
  );
}
