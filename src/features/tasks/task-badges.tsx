import type { ReactElement } from "react";

import { getTaskStatus, type TaskStatus } from "@/features/related-tasks/get-task-status";
import { SyncMark } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import type { SyncState } from "@/sync/outbox/outbox-selectors";
import type { LocalTask } from "@/sync/views/local-rows";
import type { Tone } from "@/theme/colors";
import { Badge } from "@/ui/badge";

const STATUS_TONES: Record<TaskStatus, Tone> = {
  queued: "neutral",
  inProgress: "info",
  completed: "success",
  rejected: "danger",
  aborted: "neutral",
};

type TaskBadgesProps = { task: LocalTask; syncState: SyncState };

/** A queued task shows only its sync mark, which says whether it waits or has failed. */
export function TaskBadges({ task, syncState }: TaskBadgesProps): ReactElement {
  const { t } = useTranslation();
  const status = getTaskStatus(task);
  return (
    <>
      <Badge label={t(`tasks.kinds.${task.kind}`)} />
      {status !== "queued" && (
        <Badge label={t(`taskRoute.states.${status}`)} tone={STATUS_TONES[status]} />
      )}
      <SyncMark syncState={syncState} />
    </>
  );
}
