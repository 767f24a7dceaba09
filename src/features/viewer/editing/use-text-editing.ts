import { useRef, useState } from "react";

import { useExclusiveTask } from "@/features/files/use-exclusive-task";
import { useTranslation } from "@/i18n";
import type { LocalDocument } from "@/sync/views/local-rows";
import { goBack } from "@/ui/go-back";
import { useShowSnackbar } from "@/ui/snackbar";

import { MAX_TEXT_BYTES } from "../content-kind";
import { type DraftStore, encodeDraft, type TextDraft } from "./text-draft";
import { useSaveVersion } from "./use-save-version";

export type TextEditingOptions = {
  document: LocalDocument;
  draftStore: DraftStore;
  initialDraft: TextDraft;
  /** True when `initialDraft` holds unsaved changes and not the text of its base version. */
  isRestored: boolean;
};

export type TextEditing = {
  getText: () => string;
  changeText: (text: string) => void;
  /** The rich text editor rewrites markup on loading, which is not a change by the user. */
  adoptLoadedText: (text: string) => void;
  saveText: () => void;
  closeEditor: () => void;
  isSaving: boolean;
  /** True when leaving the screen would lose text. */
  isDraftUnstored: boolean;
  errorMessage: string | null;
};

export function useTextEditing(options: TextEditingOptions): TextEditing {
  const { document, draftStore, initialDraft, isRestored } = options;
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const saveVersion = useSaveVersion(document);
  const { runTask, isRunning, errorMessage, setErrorMessage } = useExclusiveTask();
  const [isDraftUnstored, setIsDraftUnstored] = useState(false);
  const textRef = useRef(initialDraft.text);
  const unchangedTextRef = useRef(isRestored ? null : initialDraft.text);

  function getDraft(): TextDraft | null {
    const text = textRef.current;
    return text === unchangedTextRef.current ? null : { ...initialDraft, text };
  }

  async function saveDraft(): Promise<void> {
    const draft = getDraft();
    if (draft === null) {
      showSnackbar({ message: t("editor.unchanged") });
    } else {
      const bytes = encodeDraft(draft);
      if (bytes.length > MAX_TEXT_BYTES) return setErrorMessage(t("editor.tooLarge"));
      await saveVersion({ fileName: draft.fileName, bytes }, draft.baseVersionId);
      unchangedTextRef.current = draft.text;
    }
    // Text typed while the version was being stored remains a draft.
    await draftStore.writeDraft(getDraft());
    setIsDraftUnstored(false);
    goBack();
  }

  function closeEditor(): void {
    if (getDraft() && !isDraftUnstored) showSnackbar({ message: t("editor.draftKept") });
    goBack();
  }

  return {
    getText: () => textRef.current,
    changeText(text) {
      textRef.current = text;
      setErrorMessage(null);
      draftStore.writeDraft(getDraft()).then(
        () => setIsDraftUnstored(false),
        () => setIsDraftUnstored(true),
      );
    },
    adoptLoadedText(text) {
      if (getDraft() === null) unchangedTextRef.current = text;
      textRef.current = text;
    },
    saveText: () => runTask(saveDraft),
    closeEditor,
    isSaving: isRunning,
    isDraftUnstored,
    errorMessage: errorMessage ?? (isDraftUnstored ? t("editor.draftFailed") : null),
  };
}
