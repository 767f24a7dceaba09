import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import type { TaskSummary } from "@/api/generated/types.gen";
import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectFailedItem } from "@/sync/outbox/outbox-selectors";
import type { LocalTask } from "@/sync/views/local-rows";
import { selectTasks } from "@/sync/views/row-selectors";
import { Icon, type IconSource } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";

import { getTaskStatus } from "./get-task-status";

type RelatedTaskRowProps = { summary: TaskSummary | LocalTask; icon: IconSource };

/** Only a task that the user takes part in is cached, and so can be opened. */
export function RelatedTaskRow({ summary, icon }: RelatedTaskRowProps): ReactElement {
  const { id, subject, authorId } = summary;
  const { t } = useTranslation();
  const getName = useEmployeeNames();
  const task = useAppSelector((state) => selectTasks(state).get(id));
  const isFailed = useAppSelector((state) => selectFailedItem(state, "task", id) !== undefined);
  const status = task ? getTaskStatus(task) : summary.state;
  return (
    <ListRow
      leading={<Icon icon={icon} size={20} />}
      title={subject}
      subtitle={`${getName(authorId)} · ${t(isFailed ? "sync.failed" : `taskRoute.states.${status}`)}`}
      subtitleColor={isFailed ? "danger" : "textSecondary"}
      trailing={task && <Icon icon={ArrowRight01Icon} size={20} color="textSecondary" />}
      onPress={task && (() => router.navigate(`/task/${id}`))}
    />
  );
}
