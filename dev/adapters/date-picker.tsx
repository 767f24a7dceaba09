import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";

import type { DatePicker, InlinePickerProps } from "@/platform/date-picker";

function InlinePicker(props: InlinePickerProps): ReactElement {
  const { mode, value, minimumDate, label, colorScheme, onChange } = props;
  const pattern = mode === "date" ? "yyyy-MM-dd" : "yyyy-MM-dd'T'HH:mm";
  return (
    <input
      type={mode === "date" ? "date" : "datetime-local"}
      aria-label={label}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={({ target }) => target.value !== "" && onChange(parseISO(target.value))}
      style={{
        colorScheme,
        padding: 16,
        border: "1px solid #8888",
        borderRadius: 12,
        background: "transparent",
        font: "16px system-ui",
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: "inline", InlinePicker };
