import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { LIMITS } from "@/api/limits";
import { DiscardDialog } from "@/features/sync-status/discard-dialog";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { isLocallyCancellable } from "@/sync/outbox/outbox-item";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import { selectAccount } from "@/sync/session/account-slice";
import type { LocalTask } from "@/sync/views/local-rows";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { useShowSnackbar } from "@/ui/snackbar";

import { canHaveSubtask } from "../editor/task-schema";
import { isActiveTask, selectStartItem } from "../task-status";
import { AbortDialog } from "./abort-dialog";

export function TaskActions({ task }: { task: LocalTask }): ReactElement | null {
  const { id } = task;
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const isAuthor = useAppSelector((state) => selectAccount(state)?.id === task.authorId);
  const isFailed = useAppSelector((state) => selectSyncState(state, "task", id) === "failed");
  const startItem = useAppSelector((state) => selectStartItem(state, id));
  const [dialog, setDialog] = useState<"abort" | "delete" | null>(null);
  const closeDialog = (): void => setDialog(null);
  // Once a request may have reached the gateway, only Abort is certain to work offline.
  const endAction = startItem && isLocallyCancellable(startItem) ? "delete" : "abort";

  function createSubtask(): void {
    if (canHaveSubtask(task))
      router.navigate({ pathname: "/task/new", params: { parentTaskId: id } });
    else showSnackbar({ message: t("tasks.errors.tooDeep", { limit: LIMITS.subtaskDepth }) });
  }

  // A task that could not start has its actions on its failure card.
  if (isFailed && startItem) return null;
  return (
    <ActionBar>
      {isAuthor && !isFailed && isActiveTask(task) && (
        <Button
          isExpanded
          isDestructive
          variant="tonal"
          label={t(`tasks.detail.${endAction}`)}
          onPress={() => setDialog(endAction)}
        />
      )}
      {isAuthor && !isActiveTask(task) && (
        <Button
          isExpanded
          variant="tonal"
          label={t("tasks.detail.startAgain")}
          onPress={() => router.navigate({ pathname: "/task/new", params: { sourceTaskId: id } })}
        />
      )}
      <Button isExpanded label={t("assignments.actions.createSubtask")} onPress={createSubtask} />
      {dialog === "abort" && <AbortDialog task={task} onClose={closeDialog} />}
      {dialog === "delete" && startItem && <DiscardDialog item={startItem} onClose={closeDialog} />}
    </ActionBar>
  );
}
