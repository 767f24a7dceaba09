import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { EmptyState } from "@/ui/empty-state";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { useDetailPane } from "@/ui/use-detail-pane";

import { TaskDetail } from "../detail/task-detail";
import { TaskListPane } from "./task-list-pane";

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const pane = useDetailPane((id: string) => `/task/${id}`);
  const detailTask = useAppSelector((state) => selectTasks(state).get(pane.target ?? ""));
  return (
    <ListDetailLayout
      list={<TaskListPane highlightedId={pane.target} onOpen={pane.openDetail} />}
      detail={
        detailTask ? (
          <TaskDetail id={detailTask.id} />
        ) : (
          <EmptyState
            icon={Task01Icon}
            tone="neutral"
            title={t("tasks.list.noSelection")}
            message={t("tasks.list.noSelectionHint")}
          />
        )
      }
    />
  );
}
