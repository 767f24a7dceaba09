import { useState } from "react";
import { z } from "zod";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useLanguage, useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { defineStoredCollection } from "@/sync/stored-values/definitions";
import type { LocalDocument } from "@/sync/views/local-rows";
import { goBack } from "@/ui/go-back";
import { useShowSnackbar } from "@/ui/snackbar";

import { type CorrectableItem, selectCorrectableItem } from "../document-rules";
import { useTypeFields } from "../use-type-fields";
import { buildEntries, type CardEntry, editedInputSchema, listEditedInputs } from "./card-entries";
import { listRefusedInputs, saveEntries } from "./save-entries";

const fieldDrafts = defineStoredCollection({
  key: "fieldDrafts",
  schema: z.array(editedInputSchema),
});

type FieldEdit = {
  /** Captured at opening, so a pull changes neither the inputs nor their base values. */
  initialEntries: CardEntry[];
  refusedItem: CorrectableItem | undefined;
  isRestored: boolean;
  saveDraft: (entries: readonly CardEntry[]) => void;
  discardDraft: () => void;
  saveEdit: (entries: readonly CardEntry[]) => Promise<void>;
};

export function useFieldEdit(document: LocalDocument): FieldEdit {
  const { t } = useTranslation();
  const language = useLanguage();
  const { store, storedValues, outbox } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const typeFields = useTypeFields(document.typeId);
  const [opening] = useState(() => {
    const draft = fieldDrafts.selectEntries(store.getState()).get(document.id);
    const refusedItem = selectCorrectableItem(store.getState(), document.id);
    const editedInputs = [
      ...(draft ?? []),
      ...listRefusedInputs(refusedItem, typeFields, language),
    ];
    const nameLabel = t("documents.name");
    const source = { card: document, typeFields, editedInputs, nameLabel, language };
    return { initialEntries: buildEntries(source), refusedItem, isRestored: draft !== undefined };
  });

  const removeDraft = (): void =>
    void storedValues.removeEntry(fieldDrafts, document.id).catch(showError);

  return {
    ...opening,
    saveDraft(entries) {
      const inputs = listEditedInputs(entries, language);
      if (inputs.length === 0) removeDraft();
      else storedValues.setEntry(fieldDrafts, document.id, inputs).catch(showError);
    },
    discardDraft() {
      removeDraft();
      goBack();
    },
    async saveEdit(entries) {
      const { refusedItem } = opening;
      if (await saveEntries(outbox, { document, entries, language, refusedItem }))
        showSnackbar({ message: t("documents.fields.saved") });
      removeDraft();
      goBack();
    },
  };
}
