import type { ReactElement } from "react";

import { zTaskKind } from "@/api/generated/zod.gen";
import { useTranslation } from "@/i18n";
import { SegmentedControl } from "@/ui/segmented-control";

import { useTaskField } from "./use-task-field";

export function KindField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useTaskField<"kind">();
  const options = zTaskKind.options.map((kind) => ({
    value: kind,
    label: t(`tasks.kinds.${kind}`),
  }));
  return (
    <SegmentedControl
      label={t("tasks.editor.kind")}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}
