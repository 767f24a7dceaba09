import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { ReplicaGate } from "@/features/drafts/replica-gate";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";

import { selectStartItem } from "../task-status";
import { AttachmentsField } from "./attachments-field";
import { DeadlineField } from "./deadline-field";
import { type EditorParams, selectEditorValues } from "./initial-values";
import { KindField } from "./kind-field";
import { ParentField } from "./parent-field";
import { PerformersField } from "./performers-field";
import { RoutingField } from "./routing-field";
import { TaskForm } from "./task-form";
import { BodyField, SubjectField } from "./text-fields";

export function TaskEditorScreen(): ReactElement {
  return (
    <ReplicaGate>
      <TaskEditor />
    </ReplicaGate>
  );
}

function TaskEditor(): ReactElement {
  const params = useLocalSearchParams<EditorParams>();
  const { t } = useTranslation();
  const { store } = useSyncClient();
  const { random } = useAdapters();
  const [id] = useState(() => params.draftId ?? random.createUuid());
  const [{ initialValues, isStarted, isRefused }] = useState(() => ({
    initialValues: selectEditorValues(store.getState(), params),
    isStarted: selectTasks(store.getState()).has(id),
    isRefused: selectStartItem(store.getState(), id)?.status === "refused",
  }));

  if (isStarted && !isRefused) return <Redirect href={`/task/${id}`} />;
  const newTitle = initialValues.parentTaskId === null ? "tasks.newTask" : "tasks.newSubtask";
  return (
    <TaskForm
      id={id}
      title={t(isRefused ? "tasks.editor.correctTitle" : newTitle)}
      initialValues={initialValues}
      intents={isRefused ? ["start"] : ["saveDraft", "start"]}
      fields={[
        { name: "kind", control: <KindField /> },
        {
          name: "parentTaskId",
          control: <ParentField />,
          isShown: ({ parentTaskId }) => parentTaskId !== null,
        },
        { name: "subject", control: <SubjectField /> },
        { name: "body", control: <BodyField label={t("tasks.editor.body")} /> },
        { name: "performerIds", control: <PerformersField label={t("tasks.editor.performers")} /> },
        {
          name: "routing",
          control: <RoutingField />,
          isShown: ({ performerIds }) => performerIds.length > 1,
        },
        { name: "deadline", control: <DeadlineField /> },
        { name: "attachmentRefs", control: <AttachmentsField /> },
      ]}
    />
  );
}
