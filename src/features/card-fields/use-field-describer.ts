import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDocuments, selectDocumentTypes, selectRecords } from "@/sync/views/row-selectors";

import { useFieldFormatter } from "./use-field-formatter";

/** A null `key` is the document's name. */
export type FieldValue = { documentId: string; key: string | null; value: string };

/** Returns a function that gives a field's label and its value as the user reads it. */
export function useFieldDescriber(): (field: FieldValue) => { label: string; text: string } {
  const { t } = useTranslation();
  const formatValue = useFieldFormatter();
  const documents = useAppSelector(selectDocuments);
  const types = useAppSelector(selectDocumentTypes);
  const records = useAppSelector(selectRecords);

  return ({ documentId, key, value }) => {
    const type = types.get(documents.get(documentId)?.typeId ?? "");
    const field = type?.fields.find((candidate) => candidate.key === key);
    // The card or the field may have been removed since the value was entered.
    const kind = field?.kind ?? (key !== null && records.has(value) ? "record" : "text");
    return {
      label: field?.label ?? key ?? t("documents.name"),
      text: value === "" ? t("documents.conflict.empty") : formatValue(kind, value),
    };
  };
}
