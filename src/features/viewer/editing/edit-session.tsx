import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { ScreenHeader } from "@/ui/headers";

import { getContentKind, MAX_TEXT_BYTES } from "../content-kind";
import { ContentMessage, LoadingOverlay } from "../content-states";
import { type DecodedFile, TextLoader } from "../content/text-loader";
import { DownloadGate } from "../download-gate";
import { canEditContent } from "../use-edit-content";
import { useLoadedValue } from "../use-loaded-value";
import { ExternalEditor } from "./external-editor";
import { createDraftStore, type TextDraft } from "./text-draft";
import { TextEditor } from "./text-editor";

type EditSessionProps = {
  document: LocalDocument;
  latestVersion: LocalVersion;
  onRestart: () => void;
};

function isEditedInApp(version: LocalVersion): boolean {
  const kind = getContentKind(version);
  return (kind === "plainText" || kind === "richText") && version.sizeBytes <= MAX_TEXT_BYTES;
}

function buildInitialDraft(version: LocalVersion, file: DecodedFile): TextDraft {
  return {
    formatVersion: 1,
    baseVersionId: version.id,
    fileName: version.fileName,
    isRichText: getContentKind(version) === "richText",
    lineBreak: file.text.includes("\r\n") ? "\r\n" : "\n",
    // Edits are saved as UTF-8. The mark keeps Excel from reading them in the old encoding.
    needsByteOrderMark: file.hasByteOrderMark || file.chosenEncoding !== null,
    text: file.text.replaceAll("\r\n", "\n"),
  };
}

/** Fixes the base version and the right to edit on opening: a later pull never closes the editor. */
export function EditSession({
  document,
  latestVersion,
  onRestart,
}: EditSessionProps): ReactElement {
  const { t } = useTranslation();
  const { files, crashReporter } = useAdapters();
  const [baseVersion] = useState(latestVersion);
  const [isEditable] = useState(() => canEditContent(document));
  const [draftStore] = useState(() => createDraftStore(files, document.id));
  const [isExternal, setIsExternal] = useState(() => !isEditedInApp(baseVersion));
  const [openedDraft, setOpenedDraft] = useState<TextDraft | null>(null);
  const storedDraft = useLoadedValue(draftStore.readDraft);
  const restoredDraft = storedDraft.status === "loaded" ? storedDraft.value : null;
  const initialDraft = restoredDraft ?? (isExternal ? null : openedDraft);

  function discardDraft(): void {
    draftStore
      .writeDraft(null)
      .then(onRestart, (error: unknown) => crashReporter.reportError(error));
  }

  if (storedDraft.status === "loading") return <LoadingOverlay />;
  if (initialDraft) {
    return (
      <TextEditor
        document={document}
        draftStore={draftStore}
        initialDraft={initialDraft}
        isRestored={restoredDraft !== null}
        onDiscardDraft={discardDraft}
        onUseExternalApp={() => setIsExternal(true)}
      />
    );
  }
  if (isEditable && isExternal) return <ExternalEditor document={document} version={baseVersion} />;
  return (
    <>
      <ScreenHeader title={document.name} navigation="close" />
      {isEditable ? (
        <DownloadGate version={baseVersion}>
          <TextLoader
            version={baseVersion}
            onLoad={(file) => setOpenedDraft(buildInitialDraft(baseVersion, file))}
          />
        </DownloadGate>
      ) : (
        <ContentMessage
          icon={SquareLock02Icon}
          tone="neutral"
          title={t("editor.readOnly.title")}
          message={t("editor.readOnly.message")}
        />
      )}
    </>
  );
}
