import type { ReactElement } from "react";

import { zTaskRouting } from "@/api/generated/zod.gen";
import { useTranslation } from "@/i18n";
import { Field } from "@/ui/field";
import { SegmentedControl } from "@/ui/segmented-control";

import { useTaskField } from "./use-task-field";

export function RoutingField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useTaskField<"routing">();
  const label = t("tasks.editor.routing");
  const options = zTaskRouting.options.map((routing) => ({
    value: routing,
    label: t(`tasks.routings.${routing}`),
  }));
  return (
    <Field label={label} hint={t(`tasks.routingHints.${value}`)}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}
