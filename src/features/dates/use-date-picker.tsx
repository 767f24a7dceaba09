import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { useTranslation, useLanguage } from "@/i18n";
import type { DateRequest } from "@/platform/date-picker";
import { useAdapters } from "@/state/app-state-provider";
import { useAppColorScheme } from "@/theme/theme";
import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";

type DatePickerControls = {
  openDatePicker: (request: DateRequest) => void;
  /** The caller renders it. Null where the platform shows its own dialogs. */
  datePickerSheet: ReactElement | null;
};

export function useDatePicker(title: string, onPick: (value: Date) => void): DatePickerControls {
  const { t } = useTranslation();
  const language = useLanguage();
  const colorScheme = useAppColorScheme();
  const { datePicker, crashReporter } = useAdapters();
  const [request, setRequest] = useState<DateRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openDatePicker(newRequest: DateRequest): void {
    Keyboard.dismiss();
    if (datePicker.presentation === "dialog") {
      datePicker.pickDate(newRequest).then(
        (value) => value && onPick(value),
        (error: unknown) => crashReporter.reportError(error),
      );
    } else {
      setRequest(newRequest);
      setIsOpen(true);
    }
  }

  function confirmDate(): void {
    setIsOpen(false);
    if (request) onPick(request.value);
  }

  if (datePicker.presentation === "dialog") return { openDatePicker, datePickerSheet: null };
  const datePickerSheet = (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={title}
      footer={<Button isExpanded label={t("common.done")} onPress={confirmDate} />}
    >
      {request && (
        <datePicker.InlinePicker
          {...request}
          label={title}
          locale={language === "ru" ? "ru-RU" : "en-GB"}
          colorScheme={colorScheme}
          onChange={(value) => setRequest({ ...request, value })}
        />
      )}
    </Sheet>
  );
  return { openDatePicker, datePickerSheet };
}
