import ArrowMoveDownRightIcon from "@hugeicons/core-free-icons/ArrowMoveDownRightIcon";
import type { ReactElement } from "react";

import { RelatedTaskRow } from "@/features/related-tasks/related-task-row";
import { useTranslation } from "@/i18n";
import type { LocalTask } from "@/sync/views/local-rows";
import { Card } from "@/ui/card";
import { Section } from "@/ui/section";

export function SubtaskList({ task: { subtasks } }: { task: LocalTask }): ReactElement | null {
  const { t } = useTranslation();
  if (subtasks.length === 0) return null;
  return (
    <Section title={t("tasks.detail.subtasks")} count={subtasks.length}>
      <Card>
        {subtasks.map((subtask) => (
          <RelatedTaskRow key={subtask.id} summary={subtask} icon={ArrowMoveDownRightIcon} />
        ))}
      </Card>
    </Section>
  );
}
