import { useStore } from "@tanstack/react-form";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDocumentTypes } from "@/sync/views/row-selectors";
import { getFieldError } from "@/ui/form/field-error";
import { useFieldContext } from "@/ui/form/form-context";
import { OptionSheet } from "@/ui/option-sheet";
import { PickerField } from "@/ui/picker-field";

/** `onChange` runs before the field changes, so that the draft is saved with the new entries. */
export function TypeInput({ onChange }: { onChange: (typeId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const typeId = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, (state) => getFieldError(state.meta.errors));
  const types = useAppSelector(selectDocumentTypes);
  const [isOpen, setIsOpen] = useState(false);
  const options = [...types.values()]
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <>
      <PickerField
        label={t("documents.type")}
        value={types.get(typeId)?.name ?? null}
        placeholder={t("documents.fields.choose")}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("documents.type")}
        options={options}
        value={typeId}
        onChange={(newTypeId) => {
          onChange(newTypeId);
          field.handleChange(newTypeId);
        }}
      />
    </>
  );
}
