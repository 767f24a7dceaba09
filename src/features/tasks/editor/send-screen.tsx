import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { ReplicaGate } from "@/features/drafts/replica-gate";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";

import { AttachmentsField } from "./attachments-field";
import { selectSendValues, type SendParams } from "./initial-values";
import { KindField } from "./kind-field";
import { PerformersField } from "./performers-field";
import { RoutingField } from "./routing-field";
import { TaskForm } from "./task-form";
import { BodyField, SubjectField } from "./text-fields";

export function SendScreen(): ReactElement {
  return (
    <ReplicaGate>
      <SendForm />
    </ReplicaGate>
  );
}

function SendForm(): ReactElement {
  const params = useLocalSearchParams<SendParams>();
  const { t } = useTranslation();
  const { store } = useSyncClient();
  const { random } = useAdapters();
  const [id] = useState(() => random.createUuid());
  const [initialValues] = useState(() => selectSendValues(store.getState(), params));
  return (
    <TaskForm
      id={id}
      title={t("directory.send")}
      initialValues={initialValues}
      intents={["send"]}
      fields={[
        { name: "kind", control: <KindField /> },
        { name: "attachmentRefs", control: <AttachmentsField /> },
        { name: "performerIds", control: <PerformersField label={t("tasks.editor.recipients")} /> },
        {
          name: "routing",
          control: <RoutingField />,
          isShown: ({ performerIds }) => performerIds.length > 1,
        },
        { name: "subject", control: <SubjectField /> },
        { name: "body", control: <BodyField label={t("tasks.editor.message")} /> },
      ]}
    />
  );
}
