import { router } from "expo-router";
import { useState } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useLanguage, useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { selectDocumentTypes } from "@/sync/views/row-selectors";
import { goBack } from "@/ui/go-back";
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
  documentDraftValue,
  DRAFT_DIRECTORY,
  type DraftFile,
  selectDocumentDraft,
} from "./document-draft";

export type NewDocumentValues = { typeId: string; entries: CardEntry[]; file: DraftFile | null };

type NewDocument = {
  initialValues: NewDocumentValues;
  isRestored: boolean;
  /** Keeps the inputs that mean the same in the new type. */
  changeEntriesType: (entries: readonly CardEntry[], typeId: string) => CardEntry[];
  saveDraft: (values: NewDocumentValues) => void;
  discardDraft: () => void;
  saveDocument: (values: NewDocumentValues) => Promise<void>;
};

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

  const [{ id, ...opening }] = useState(() => {
    const draft = selectDocumentDraft(client.store.getState());
    const types = selectDocumentTypes(client.store.getState());
    const typeId = draft && types.has(draft.typeId) ? draft.typeId : "";
    const entries = buildTypeEntries(typeId, draft?.inputs ?? []);
    const initialValues = { typeId, entries, file: draft?.file ?? null };
    return { id: draft?.id ?? random.createUuid(), initialValues, isRestored: draft !== null };
  });

  async function removeDraft(): Promise<void> {
    await client.storedValues.setValue(documentDraftValue, null);
    await files.removeDirectory(DRAFT_DIRECTORY);
  }

  return {
    ...opening,
    changeEntriesType: (entries, typeId) =>
      buildTypeEntries(typeId, []).map((entry) => {
        const previousEntry = entries.find(
          ({ key, kind, directoryName }) =>
            key === entry.key && kind === entry.kind && directoryName === entry.directoryName,
        );
        return { ...entry, text: previousEntry?.text ?? "" };
      }),
    saveDraft({ typeId, entries, file }) {
      const inputs = listEditedInputs(entries, language);
      const draft = inputs.length > 0 || file ? { id, typeId, inputs, file } : null;
      client.storedValues.setValue(documentDraftValue, draft).catch(showError);
    },
    discardDraft() {
      removeDraft().catch(showError);
      goBack();
    },
    async saveDocument({ typeId, entries, file }) {
      if (file === null) throw new Error("saveDocument requires a validated file");
      const card = { typeId, versionId: random.createUuid(), ...buildCard(entries, language) };
      await createDocument(client, { id, file, ...card });
      removeDraft().catch(showError);
      haptics.playFeedback("success");
      router.replace(`/document/${id}`);
      if (file.kind === "stored") showSnackbar({ message: t("documents.new.created") });
      else router.push(`/document/${id}/edit`);
    },
  };
}
