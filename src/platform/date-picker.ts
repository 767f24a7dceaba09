import type { ComponentType } from "react";

export type DateRequest = { mode: "date" | "dateTime"; value: Date; minimumDate?: Date };

export type InlinePickerProps = DateRequest & {
  label: string;
  locale: string;
  colorScheme: "light" | "dark";
  onChange: (value: Date) => void;
};

/** Android has dialogs, which resolve to null when cancelled. iOS has a view for the app's sheet. */
export type DatePicker =
  | { presentation: "dialog"; pickDate: (request: DateRequest) => Promise<Date | null> }
  | { presentation: "inline"; InlinePicker: ComponentType<InlinePickerProps> };
