import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { BarError } from "@/features/drafts/bar-error";
import { useFormDraft } from "@/features/drafts/use-form-draft";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";

import { type TaskValues, writeTaskDraft } from "../task-drafts";
import { DeleteDraftButton } from "./delete-draft-button";
import { createTaskSchema } from "./task-schema";
import { useErrorScroll } from "./use-error-scroll";
import { type SubmitIntent, useTaskSubmit } from "./use-task-submit";

type FormField = {
  name: keyof TaskValues;
  control: ReactNode;
  isShown?: (values: TaskValues) => boolean;
};

type TaskFormProps = {
  id: string;
  title: string;
  initialValues: TaskValues;
  /** The buttons, of which the last is the main one. */
  intents: readonly [SubmitIntent, ...SubmitIntent[]];
  /** In screen order. A control reads its field from the context. */
  fields: readonly FormField[];
};

/** Validation, the autosaved draft and submission, for the task editor and Send as attachment. */
export function TaskForm({
  id,
  title,
  initialValues,
  intents,
  fields,
}: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { clock, haptics } = useAdapters();
  const draft = useFormDraft((values: TaskValues | null) =>
    writeTaskDraft(client, { id, values, nowMs: clock.getTimeMs() }),
  );
  const { hasStartFailed, submitTask } = useTaskSubmit(id, draft);
  const { scrollRef, recordFieldLayout, scrollToFields } = useErrorScroll();

  const form = useAppForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createTaskSchema(() => ({
        t,
        state: client.store.getState(),
        nowMs: clock.getTimeMs(),
      })),
    },
    canSubmitWhenInvalid: true,
    listeners: { onChange: ({ formApi }) => void draft.storeDraft(formApi.state.values) },
    onSubmitMeta: intents[0],
    onSubmit: ({ value, meta }) => submitTask(value, meta),
    onSubmitInvalid({ formApi }) {
      haptics.playFeedback("error");
      Keyboard.dismiss();
      const names = fields.map(({ name }) => name);
      scrollToFields(names.filter((name) => !formApi.getFieldMeta(name)?.isValid));
    },
  });

  return (
    <Screen>
      <ScreenHeader
        title={title}
        navigation="close"
        actions={<DeleteDraftButton id={id} onDelete={draft.discardDraft} />}
      />
      <FormBody ref={scrollRef}>
        {fields.map(({ name, control, isShown }) => (
          <form.Subscribe key={name} selector={({ values }) => isShown?.(values) ?? true}>
            {(isVisible) => (
              <View
                style={!isVisible && styles.hidden}
                onLayout={(event) => recordFieldLayout(name, event)}
              >
                <form.AppField name={name}>{() => isVisible && control}</form.AppField>
              </View>
            )}
          </form.Subscribe>
        ))}
      </FormBody>
      <ActionBar>
        <BarError message={hasStartFailed ? t("tasks.startFailed") : draft.errorMessage} />
        {intents.map((intent) => (
          <Button
            key={intent}
            isExpanded
            variant={intent === intents.at(-1) ? "filled" : "tonal"}
            label={t(`tasks.intents.${intent}`)}
            onPress={() => void form.handleSubmit(intent)}
          />
        ))}
      </ActionBar>
      {draft.leaveDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
