import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import { useStore } from "@tanstack/react-form";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";

import { isDateValue, useFieldFormatter } from "@/features/card-fields/use-field-formatter";
import { useDatePicker } from "@/features/dates/use-date-picker";
import { RecordPicker } from "@/features/directory/record-picker";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { getFieldError } from "@/ui/form/field-error";
import { useFieldContext } from "@/ui/form/form-context";
import { PickerField } from "@/ui/picker-field";

type InputProps = { label: string; title: string };

type PickedValue = {
  value: string;
  setValue: (value: string) => void;
  pickerProps: { value: string | null; error: string | undefined; onClear: () => void };
};

function usePickedValue(kind: "date" | "record"): PickedValue {
  const field = useFieldContext<string>();
  const formatValue = useFieldFormatter();
  const value = useStore(field.store, (state) => state.value);
  const error = useStore(field.store, (state) => getFieldError(state.meta.errors));
  const onClear = (): void => field.handleChange("");
  return {
    value,
    setValue: field.handleChange,
    pickerProps: { value: value ? formatValue(kind, value) : null, error, onClear },
  };
}

export function DateInput({ label, title }: InputProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { value, setValue, pickerProps } = usePickedValue("date");
  const { openDatePicker, datePickerSheet } = useDatePicker(title, (date) =>
    setValue(formatISO(date, { representation: "date" })),
  );
  const getInitialDate = (): Date =>
    isDateValue(value) ? parseISO(value) : new Date(clock.getTimeMs());
  return (
    <>
      <PickerField
        {...pickerProps}
        label={label}
        icon={Calendar03Icon}
        placeholder={t("documents.fields.chooseDate")}
        onPress={() => openDatePicker({ mode: "date", value: getInitialDate() })}
      />
      {datePickerSheet}
    </>
  );
}

export function RecordInput(props: InputProps & { directory: string | null }): ReactElement {
  const { t } = useTranslation();
  const { setValue, pickerProps } = usePickedValue("record");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...pickerProps}
        label={props.label}
        placeholder={t("documents.fields.choose")}
        onPress={() => setIsOpen(true)}
      />
      <RecordPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={props.title}
        directoryName={props.directory}
        onChoose={setValue}
      />
    </>
  );
}
