import { router } from "expo-router";
import { useRef, useState } from "react";

import { type FormDraft, useFormDraft } from "@/features/drafts/use-form-draft";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useLanguage, useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { selectDocumentTypes } from "@/sync/views/row-selectors";
import { useShowSnackbar } from "@/ui/snackbar";

import {
  buildEntries,
  type CardEntry,
  type EditedInput,
  EMPTY_CARD,
  listEditedInputs,
} from "../fields/card-entries";
import { buildCard } from "../fields/save-entries";
import { createDocument } from "./create-document";
import {
  type DocumentDraft,
  documentDraftValue,
  DRAFT_DIRECTORY,
  type DraftFile,
  selectDocumentDraft,
} from "./document-draft";

export type NewDocumentValues = { typeId: string; entries: CardEntry[]; file: DraftFile | null };

type NewDocument = {
  initialValues: NewDocumentValues;
  isRestored: boolean;
  draft: FormDraft<DocumentDraft>;
  /** Keeps the inputs that mean the same in the new type, and restores them on a change back. */
  changeEntriesType: (entries: readonly CardEntry[], typeId: string) => CardEntry[];
  saveDraft: (values: NewDocumentValues) => void;
  discardDraft: () => void;
  saveDocument: (values: NewDocumentValues) => Promise<void>;
};

function getEntryIdentity({ key, kind, directoryName }: CardEntry): string {
  return JSON.stringify([key, kind, directoryName]);
}

export function useNewDocument(): NewDocument {
  const { t } = useTranslation();
  const language = useLanguage();
  const client = useSyncClient();
  const { files, random, haptics } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();

  function buildTypeEntries(typeId: string, editedInputs: readonly EditedInput[]): CardEntry[] {
    const typeFields = selectDocumentTypes(client.store.getState()).get(typeId)?.fields ?? [];
    const nameLabel = t("documents.name");
    return buildEntries({ card: EMPTY_CARD, typeFields, editedInputs, nameLabel, language });
  }

  const [{ id, ...initialState }] = useState(() => {
    const savedDraft = selectDocumentDraft(client.store.getState());
    const types = selectDocumentTypes(client.store.getState());
    const typeId = savedDraft && types.has(savedDraft.typeId) ? savedDraft.typeId : "";
    const entries = buildTypeEntries(typeId, savedDraft?.inputs ?? []);
    const initialValues = { typeId, entries, file: savedDraft?.file ?? null };
    return {
      id: savedDraft?.id ?? random.createUuid(),
      initialValues,
      isRestored: savedDraft !== null,
    };
  });

  const draft = useFormDraft((value: DocumentDraft | null) =>
    client.storedValues.setValue(documentDraftValue, value),
  );
  const typedTextsRef = useRef(new Map<string, string>());

  async function removeDraft(): Promise<void> {
    await draft.closeDraft();
    await files.removeDirectory(DRAFT_DIRECTORY);
  }

  return {
    ...initialState,
    draft,
    changeEntriesType(entries, typeId) {
      const typedTexts = typedTextsRef.current;
      for (const entry of entries) typedTexts.set(getEntryIdentity(entry), entry.text);
      return buildTypeEntries(typeId, []).map((entry) => ({
        ...entry,
        text: typedTexts.get(getEntryIdentity(entry)) ?? "",
      }));
    },
    saveDraft({ typeId, entries, file }) {
      const inputs = listEditedInputs(entries, language);
      void draft.storeDraft(inputs.length > 0 || file ? { id, typeId, inputs, file } : null);
    },
    discardDraft() {
      removeDraft().catch(showError);
      draft.leaveEditor();
    },
    async saveDocument({ typeId, entries, file }) {
      if (file === null) throw new Error("saveDocument requires a validated file");
      const card = { typeId, versionId: random.createUuid(), ...buildCard(entries, language) };
      await createDocument(client, { id, file, ...card });
      removeDraft().catch(showError);
      haptics.playFeedback("success");
      draft.leaveEditor(() => router.replace(`/document/${id}`));
      if (file.kind === "stored") showSnackbar({ message: t("documents.new.created") });
      else router.push(`/document/${id}/edit`);
    },
  };
}
