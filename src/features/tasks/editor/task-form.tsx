import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { ErrorText } from "@/ui/field";
import { useAppForm } from "@/ui/form/use-app-form";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";

import type { TaskValues } from "../task-drafts";
import { DeleteDraftButton } from "./delete-draft-button";
import { createTaskSchema } from "./task-schema";
import { useDraftStorage } from "./use-draft-storage";
import { useErrorScroll } from "./use-error-scroll";
import { useLeaveGuard } from "./use-leave-guard";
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
  const { store } = useSyncClient();
  const { clock, haptics } = useAdapters();
  const drafts = useDraftStorage(id);
  const { leaveDialog, leaveEditor } = useLeaveGuard(drafts.problem !== null);
  const { hasStartFailed, submitTask, storeChange } = useTaskSubmit(id, drafts, leaveEditor);
  const { scrollRef, recordFieldLayout, scrollToFields } = useErrorScroll();

  const form = useAppForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createTaskSchema(() => ({ t, state: store.getState(), nowMs: clock.getTimeMs() })),
    },
    canSubmitWhenInvalid: true,
    listeners: { onChange: ({ formApi }) => storeChange(formApi.state.values) },
    onSubmitMeta: intents[0],
    onSubmit: ({ value, meta }) => submitTask(value, meta),
    onSubmitInvalid({ formApi }) {
      haptics.playFeedback("error");
      Keyboard.dismiss();
      const names = fields.map(({ name }) => name);
      scrollToFields(names.filter((name) => !formApi.getFieldMeta(name)?.isValid));
    },
  });
  const problem = hasStartFailed ? "startFailed" : drafts.problem;

  return (
    <Screen>
      <ScreenHeader
        title={title}
        navigation="close"
        actions={<DeleteDraftButton id={id} onDeleted={leaveEditor} />}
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
        {problem !== null && (
          <View style={styles.problem}>
            <ErrorText message={t(`tasks.problems.${problem}`)} />
          </View>
        )}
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
      {leaveDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" }, problem: { width: "100%" } });
