import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Field } from "@/ui/field";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";

import { canHaveSubtask } from "./task-schema";
import { useTaskField } from "./use-task-field";

/** A parent that is gone or nested too deep can be removed, so that the typed task is not lost. */
export function ParentField(): ReactElement {
  const { t } = useTranslation();
  const { value: parentTaskId, error, setValue } = useTaskField<"parentTaskId">();
  const parent = useAppSelector((state) => selectTasks(state).get(parentTaskId ?? ""));
  return (
    <Field label={t("taskRoute.parents")} error={error}>
      <Card tone={error ? "danger" : "neutral"}>
        <ListRow
          leading={<Icon icon={Task01Icon} size={20} />}
          title={parent?.subject ?? t("tasks.editor.missingParent")}
          titleColor={parent ? "textPrimary" : "textSecondary"}
        />
      </Card>
      {!(parent && canHaveSubtask(parent)) && (
        <Button
          variant="tonal"
          size="small"
          label={t("tasks.editor.detach")}
          onPress={() => setValue(null)}
        />
      )}
    </Field>
  );
}
