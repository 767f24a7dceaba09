import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { EmptyState } from "@/ui/empty-state";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { useIsWide } from "@/ui/use-is-wide";

import { TaskDetail } from "../detail/task-detail";
import { TaskListPane } from "./task-list-pane";

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [detailId, setDetailId] = useState<string | null>(null);
  const detailTask = useAppSelector((state) => selectTasks(state).get(detailId ?? ""));
  return (
    <ListDetailLayout
      list={
        <TaskListPane
          highlightedId={isWide ? detailId : null}
          onOpen={(id) => (isWide ? setDetailId(id) : router.navigate(`/task/${id}`))}
        />
      }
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
