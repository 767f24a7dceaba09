import { router } from "expo-router";
import { useRef, useState } from "react";

import type { FormDraft } from "@/features/drafts/use-form-draft";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { useShowSnackbar } from "@/ui/snackbar";

import type { TaskValues } from "../task-drafts";
import { startTask } from "./start-task";

export type SubmitIntent = "start" | "send" | "saveDraft";

type TaskSubmit = {
  hasStartFailed: boolean;
  submitTask: (values: TaskValues, intent: SubmitIntent) => Promise<void>;
};

export function useTaskSubmit(id: string, draft: FormDraft<TaskValues>): TaskSubmit {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { haptics } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const reportError = useReportError();
  const [hasStartFailed, setHasStartFailed] = useState(false);
  // It stays set after success, because the screen still takes taps while it closes.
  const isSubmittedRef = useRef(false);

  async function queueTask(values: TaskValues): Promise<boolean> {
    try {
      await startTask(client, id, values);
    } catch (error) {
      reportError(error);
      setHasStartFailed(true);
      return false;
    }
    draft.closeDraft().catch(reportError);
    return true;
  }

  async function submitTask(values: TaskValues, intent: SubmitIntent): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const isDraft = intent === "saveDraft";
    const isStored = await (isDraft ? draft.storeDraft(values) : queueTask(values));
    isSubmittedRef.current = isStored;
    haptics.playFeedback(isStored ? "success" : "error");
    if (!isStored) return;
    draft.leaveEditor();
    const openAction = { label: t("tasks.open"), onPress: () => router.navigate(`/task/${id}`) };
    showSnackbar({
      message: t(`tasks.submitted.${intent}`),
      action: isDraft ? undefined : openAction,
    });
  }

  return { hasStartFailed, submitTask };
}
