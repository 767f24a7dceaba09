import ArrowMoveDownRightIcon from "@hugeicons/core-free-icons/ArrowMoveDownRightIcon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import type { LocalTask } from "@/sync/views/local-rows";
import { selectTasks } from "@/sync/views/row-selectors";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { Section } from "@/ui/section";

/** The ancestors, root first. Only one that the user takes part in is cached, and so can be opened. */
export function ParentChain({ task }: { task: LocalTask }): ReactElement | null {
  const { t } = useTranslation();
  const getName = useEmployeeNames();
  const tasks = useAppSelector(selectTasks);
  if (task.ancestors.length === 0) return null;
  return (
    <Section title={t("taskRoute.parents")}>
      <Card>
        {task.ancestors.map(({ id, subject, authorId, state }, index) => (
          <ListRow
            key={id}
            leading={<Icon icon={index === 0 ? Task01Icon : ArrowMoveDownRightIcon} size={20} />}
            title={subject}
            subtitle={`${getName(authorId)} · ${t(`taskRoute.states.${tasks.get(id)?.state ?? state}`)}`}
            trailing={
              tasks.has(id) && <Icon icon={ArrowRight01Icon} size={20} color="textSecondary" />
            }
            onPress={tasks.has(id) ? () => router.push(`/task/${id}`) : undefined}
          />
        ))}
      </Card>
    </Section>
  );
}
