import { useEffect } from "react";

import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { selectAssignments } from "@/sync/views/row-selectors";

/** Marks the assignment read and in progress, once each time it is opened. */
export function useReadMark(assignmentId: string): void {
  const { store, outbox } = useSyncClient();
  const { crashReporter } = useAdapters();
  useEffect(() => {
    const assignment = selectAssignments(store.getState()).get(assignmentId);
    if (assignment === undefined || assignment.state === "completed") return;
    if (assignment.isRead && assignment.state === "inProgress") return;
    const { id: entityId, subject: title } = assignment;
    outbox
      .enqueueActions([
        { entity: "assignment", op: "update", entityId, title, payload: { isRead: true } },
      ])
      .catch(crashReporter.reportError);
  }, [assignmentId, store, outbox, crashReporter]);
}
