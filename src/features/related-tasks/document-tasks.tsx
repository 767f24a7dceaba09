import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import { type ReactElement, useMemo } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { Card } from "@/ui/card";
import { Section } from "@/ui/section";

import { RelatedTaskRow } from "./related-task-row";

const MAX_ROW_COUNT = 5;

/** The latest of the user's tasks that have the document attached. */
export function DocumentTasks({ documentId }: { documentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const allTasks = useAppSelector(selectTasks);
  const tasks = useMemo(
    () =>
      [...allTasks.values()]
        .filter(({ attachmentRefs }) =>
          attachmentRefs.some(({ kind, refId }) => kind === "document" && refId === documentId),
        )
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
        .slice(0, MAX_ROW_COUNT),
    [allTasks, documentId],
  );
  if (tasks.length === 0) return null;
  return (
    <Section title={t("documents.card.tasks")}>
      <Card>
        {tasks.map((task) => (
          <RelatedTaskRow key={task.id} summary={task} icon={Task01Icon} />
        ))}
      </Card>
    </Section>
  );
}
