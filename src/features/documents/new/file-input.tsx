import CameraOff01Icon from "@hugeicons/core-free-icons/CameraOff01Icon";
import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { Banner } from "@/ui/banner";
import { Field } from "@/ui/field";
import { getFieldError } from "@/ui/form/field-error";
import { useFieldContext } from "@/ui/form/form-context";

import { ChosenFile } from "./chosen-file";
import type { DraftFile } from "./document-draft";
import { ScanModal } from "./scan-modal";
import { SourceGrid } from "./source-grid";
import { useFileSources } from "./use-file-sources";

export function FileInput({ onFileName }: { onFileName: (name: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const reportError = useReportError();
  const field = useFieldContext<DraftFile | null>();
  const file = useStore(field.store, (state) => state.value);
  const validationError = useStore(field.store, (state) => getFieldError(state.meta.errors));
  const sources = useFileSources((newFile) => {
    if (newFile.kind === "stored") onFileName(newFile.fileName);
    field.handleChange(newFile);
  });

  function removeFile(): void {
    field.handleChange(null);
    if (file?.kind === "stored") files.removeFile(file.path).catch(reportError);
  }

  if (file) {
    return (
      <Field label={t("documents.new.file")}>
        <ChosenFile file={file} onRemove={removeFile} />
      </Field>
    );
  }
  return (
    <Field label={t("documents.new.file")} error={sources.errorMessage ?? validationError}>
      {sources.cameraState === "denied" && (
        <Banner
          icon={CameraOff01Icon}
          tone="warning"
          message={t("documents.new.cameraDenied")}
          action={{
            label: t("documents.new.openSettings"),
            onPress: () => void Linking.openSettings().catch(reportError),
          }}
        />
      )}
      <SourceGrid
        isBusy={sources.isImporting}
        onChoose={(source) => {
          if (source === "camera") sources.openCamera();
          else if (source === "files") sources.pickFile();
          else field.handleChange({ kind: source });
        }}
      />
      {sources.cameraState === "open" && (
        <ScanModal onSave={sources.savePhotos} onClose={sources.closeCamera} />
      )}
    </Field>
  );
}
