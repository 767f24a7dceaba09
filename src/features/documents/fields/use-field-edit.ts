import { useState } from "react";

import { type FormDraft, useFormDraft } from "@/features/drafts/use-form-draft";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useLanguage, useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { useShowSnackbar } from "@/ui/snackbar";

import { type CorrectableItem, selectCorrectableItem } from "../document-rules";
import { useTypeFields } from "../use-type-fields";
import { buildEntries, type CardEntry, type EditedInput, listEditedInputs } from "./card-entries";
import { fieldDraftCollection, selectFieldDraft } from "./field-drafts";
import { listRefusedInputs, saveEntries } from "./save-entries";

type FieldEdit = {
  /** Captured at opening, so a pull changes neither the inputs nor their base values. */
  initialEntries: CardEntry[];
  refusedItem: CorrectableItem | undefined;
  isRestored: boolean;
  saveDraft: (entries: readonly CardEntry[]) => void;
  draft: FormDraft<EditedInput[]>;
  saveEdit: (entries: readonly CardEntry[]) => Promise<void>;
};

export function useFieldEdit(document: LocalDocument): FieldEdit {
  const { t } = useTranslation();
  const language = useLanguage();
  const { store, storedValues, outbox } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const typeFields = useTypeFields(document.typeId);
  const [initialState] = useState(() => {
    const savedInputs = selectFieldDraft(store.getState(), document.id);
    const refusedItem = selectCorrectableItem(store.getState(), document.id);
    const editedInputs = [
      ...(savedInputs ?? []),
      ...listRefusedInputs(refusedItem, typeFields, language),
    ];
    const nameLabel = t("documents.name");
    const source = { card: document, typeFields, editedInputs, nameLabel, language };
    return {
      initialEntries: buildEntries(source),
      refusedItem,
      isRestored: savedInputs !== undefined,
    };
  });

  const draft = useFormDraft((inputs: EditedInput[] | null) =>
    inputs
      ? storedValues.setEntry(fieldDraftCollection, document.id, inputs)
      : storedValues.removeEntry(fieldDraftCollection, document.id),
  );

  return {
    ...initialState,
    draft,
    saveDraft(entries) {
      const inputs = listEditedInputs(entries, language);
      void draft.storeDraft(inputs.length > 0 ? inputs : null);
    },
    async saveEdit(entries) {
      const { refusedItem } = initialState;
      if (await saveEntries(outbox, { document, entries, language, refusedItem }))
        showSnackbar({ message: t("documents.fields.saved") });
      draft.closeDraft().catch(showError);
      draft.leaveEditor();
    },
  };
}
