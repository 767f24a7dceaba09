import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttachmentList } from "@/features/attachments/attachment-list";
import { FailureCard } from "@/features/sync-status/failure-card";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import type { LocalTask } from "@/sync/views/local-rows";
import { selectTasks } from "@/sync/views/row-selectors";
import { spacing } from "@/theme/tokens";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";

import { ParentChain } from "../parent-chain";
import { RouteHistory } from "../route-history";
import { selectStartItem } from "../task-status";
import { MissingTask } from "./missing-task";
import { SubtaskList } from "./subtask-list";
import { TaskActions } from "./task-actions";
import { TaskSummary } from "./task-summary";

type TaskDetailProps = {
  id: string;
  /** Omitted in the detail pane, which has no back button. */
  onClose?: () => void;
};

export function TaskDetail({ id, onClose }: TaskDetailProps): ReactElement {
  const task = useAppSelector((state) => selectTasks(state).get(id));
  return (
    <Screen>
      {onClose ? <ScreenHeader onNavigate={onClose} /> : <View style={styles.paneTop} />}
      {task ? <TaskView key={id} task={task} /> : <MissingTask key={id} />}
    </Screen>
  );
}

function TaskView({ task }: { task: LocalTask }): ReactElement {
  const { id, body, attachmentRefs } = task;
  const { t } = useTranslation();
  const isRefused = useAppSelector((state) => selectStartItem(state, id)?.status === "refused");
  const correctAction = {
    label: t("tasks.detail.correct"),
    onPress: () => router.navigate({ pathname: "/task/new", params: { draftId: id } }),
  };
  return (
    <>
      <ScreenBody>
        <TaskSummary task={task} />
        <FailureCard entity="task" rowId={id} action={isRefused ? correctAction : undefined} />
        {body !== "" && <Text selectable>{body}</Text>}
        <ParentChain task={task} />
        <AttachmentList attachments={attachmentRefs} />
        <RouteHistory task={task} />
        <SubtaskList task={task} />
      </ScreenBody>
      <TaskActions task={task} />
    </>
  );
}

const styles = StyleSheet.create({ paneTop: { height: spacing.lg } });
