import ArrowMoveDownRightIcon from "@hugeicons/core-free-icons/ArrowMoveDownRightIcon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import type { ReactElement } from "react";

import { RelatedTaskRow } from "@/features/related-tasks/related-task-row";
import { useTranslation } from "@/i18n";
import type { LocalTask } from "@/sync/views/local-rows";
import { Card } from "@/ui/card";
import { Section } from "@/ui/section";

/** The ancestors, root first. */
export function ParentChain({ task }: { task: LocalTask }): ReactElement | null {
  const { t } = useTranslation();
  if (task.ancestors.length === 0) return null;
  return (
    <Section title={t("taskRoute.parents")}>
      <Card>
        {task.ancestors.map((ancestor, index) => (
          <RelatedTaskRow
            key={ancestor.id}
            summary={ancestor}
            icon={index === 0 ? Task01Icon : ArrowMoveDownRightIcon}
          />
        ))}
      </Card>
    </Section>
  );
}
