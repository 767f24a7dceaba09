import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { type ReactElement, useState } from "react";

import { MultipleEmployeePicker } from "@/features/people/employee-pickers";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { Card } from "@/ui/card";
import { Field } from "@/ui/field";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { PickerField } from "@/ui/picker-field";

import { PerformerRow } from "./performer-row";
import { useTaskField, useTaskValue } from "./use-task-field";

export function PerformersField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { value: performerIds, error, setValue } = useTaskField<"performerIds">();
  const isOrdered = useTaskValue("routing") === "sequential" && performerIds.length > 1;
  const [isPicking, setIsPicking] = useState(false);
  const listOthers = (id: string): string[] => performerIds.filter((otherId) => otherId !== id);

  function movePerformer(id: string, targetIndex: number): void {
    const otherIds = listOthers(id);
    haptics.playFeedback("selection");
    setValue([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
  }

  return (
    <>
      {performerIds.length === 0 ? (
        <PickerField
          label={label}
          error={error}
          value={null}
          placeholder={t("tasks.editor.choosePerformers")}
          icon={Add01Icon}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <Field label={label} error={error}>
          <Card tone={error ? "danger" : "neutral"}>
            {performerIds.map((id, index) => (
              <PerformerRow
                key={id}
                employeeId={id}
                stepIndex={isOrdered ? index : null}
                onMove={(targetIndex) => movePerformer(id, targetIndex)}
                onRemove={() => setValue(listOthers(id))}
              />
            ))}
            <ListRow
              title={t("tasks.editor.addPerformers")}
              titleColor="textSecondary"
              trailing={<Icon icon={Add01Icon} size={20} color="textSecondary" />}
              onPress={() => setIsPicking(true)}
            />
          </Card>
        </Field>
      )}
      <MultipleEmployeePicker
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={label}
        selectedIds={performerIds}
        onChange={setValue}
      />
    </>
  );
}
