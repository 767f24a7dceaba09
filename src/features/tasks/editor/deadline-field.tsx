import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement } from "react";

import { useDatePicker } from "@/features/dates/use-date-picker";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useNow } from "@/state/use-now";
import { Chip } from "@/ui/chip";
import { Field } from "@/ui/field";
import { InlineGroup } from "@/ui/inline-group";

import { DEADLINE_CHOICES, getQuickDeadline } from "./deadline-choices";
import { useTaskField } from "./use-task-field";

export function DeadlineField(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDeadline } = useFormatters();
  const now = useNow();
  const { value: deadline, error, setValue } = useTaskField<"deadline">();
  const label = t("tasks.editor.deadline");
  const { openDatePicker, datePickerSheet } = useDatePicker(label, (date) =>
    setValue(date.toISOString()),
  );
  const selectedChoice = DEADLINE_CHOICES.find(
    (choice) => getQuickDeadline(choice, now).toISOString() === deadline,
  );
  const isCustom = deadline !== null && selectedChoice === undefined;

  function pickDeadline(): void {
    const isFuture = deadline !== null && new Date(deadline) > now;
    const value = isFuture ? new Date(deadline) : getQuickDeadline("tomorrow", now);
    openDatePicker({ mode: "dateTime", value, minimumDate: now });
  }

  return (
    <>
      <Field label={label} error={error} hint={deadline && formatDeadline(deadline, now)}>
        <InlineGroup style={{ rowGap: 0 }}>
          {DEADLINE_CHOICES.map((choice) => (
            <Chip
              key={choice}
              label={t(`tasks.deadlines.${choice}`)}
              isSelected={choice === selectedChoice}
              trailingIcon={choice === selectedChoice ? Cancel01Icon : undefined}
              onPress={() =>
                setValue(
                  choice === selectedChoice ? null : getQuickDeadline(choice, now).toISOString(),
                )
              }
            />
          ))}
          <Chip
            icon={Calendar03Icon}
            label={isCustom ? formatDateTime(deadline, now) : t("tasks.deadlines.custom")}
            isLabelHidden={!isCustom}
            isSelected={isCustom}
            onPress={pickDeadline}
          />
          {isCustom && <Chip label={t("tasks.deadlines.none")} onPress={() => setValue(null)} />}
        </InlineGroup>
      </Field>
      {datePickerSheet}
    </>
  );
}
