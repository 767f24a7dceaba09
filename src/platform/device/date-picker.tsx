import DateTimePicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { set } from "date-fns/set";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { DatePicker, DateRequest, InlinePickerProps } from "../date-picker";

function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no date-time dialog, and its time dialog ignores `minimumDate`: callers validate. */
async function pickDate({ mode, value, minimumDate }: DateRequest): Promise<Date | null> {
  const day = await openDialog({ mode: "date", value, minimumDate });
  if (day === null || mode === "date") return day;
  const time = await openDialog({ mode: "time", value, is24Hour: true });
  if (time === null) return null;
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

function InlinePicker({
  mode,
  label,
  colorScheme,
  onChange,
  ...pickerProps
}: InlinePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="inline"
      mode={mode === "date" ? "date" : "datetime"}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
      style={{ alignSelf: "center" }}
    />
  );
}

export const deviceDatePicker: DatePicker =
  Platform.OS === "android"
    ? { presentation: "dialog", pickDate }
    : { presentation: "inline", InlinePicker };
