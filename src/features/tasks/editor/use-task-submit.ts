import { router } from "expo-router";
import { useRef, useState } from "react";

import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { useShowSnackbar } from "@/ui/snackbar";

import type { TaskValues } from "../task-drafts";
import { startTask } from "./start-task";
import type { DraftStorage } from "./use-draft-storage";

export type SubmitIntent = "start" | "send" | "saveDraft";

type TaskSubmit = {
  hasStartFailed: boolean;
  submitTask: (values: TaskValues, intent: SubmitIntent) => Promise<void>;
  /** Stores the draft, unless a late keystroke would bring back one that was just started. */
  storeChange: (values: TaskValues) => void;
};

export function useTaskSubmit(id: string, drafts: DraftStorage, onDone: () => void): TaskSubmit {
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
    drafts.removeDraft().catch(reportError);
    return true;
  }

  async function submitTask(values: TaskValues, intent: SubmitIntent): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const isDraft = intent === "saveDraft";
    const isStored = await (isDraft ? drafts.storeDraft(values) : queueTask(values));
    isSubmittedRef.current = isStored;
    haptics.playFeedback(isStored ? "success" : "error");
    if (!isStored) return;
    onDone();
    const openAction = { label: t("tasks.open"), onPress: () => router.push(`/task/${id}`) };
    showSnackbar({
      message: t(`tasks.submitted.${intent}`),
      action: isDraft ? undefined : openAction,
    });
  }

  function storeChange(values: TaskValues): void {
    if (!isSubmittedRef.current) void drafts.storeDraft(values);
  }

  return { hasStartFailed, submitTask, storeChange };
}
