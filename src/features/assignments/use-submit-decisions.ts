import { useRef } from "react";

import { getStepStatus } from "@/features/tasks/step-status";
import { type TFunction, useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { type OutboxItem, UNDO_PERIOD_MS } from "@/sync/outbox/outbox-item";
import { selectAssignments } from "@/sync/views/row-selectors";
import { useShowSnackbar } from "@/ui/snackbar";

import { buildDecisionAction, type Decision, getCommentError } from "./decision-rules";

/** Neither stored nor an error means a repeated tap, or an assignment that has just been closed. */
export type SubmitOutcome = { isStored: boolean; error: string | null };

type SubmitDecisions = (decisions: readonly Decision[]) => Promise<SubmitOutcome>;

function describeDecisions(decisions: readonly [Decision, ...Decision[]], t: TFunction): string {
  const [{ assignment, result }] = decisions;
  const stepStatus = getStepStatus({ state: "completed", result }, assignment.kind);
  const status = t(`assignments.statuses.${stepStatus}`);
  const count = decisions.length;
  return count === 1 ? status : t("assignments.decidedCount", { status, count });
}

/** Validates decisions of one result, stores them in one write and offers Undo. Never rejects. */
export function useSubmitDecisions(): SubmitDecisions {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { haptics } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const storingIds = useRef(new Set<string>());

  async function undoDecisions(items: readonly OutboxItem[]): Promise<void> {
    try {
      const isUndone = await client.outbox.undoItems(items.map(({ id }) => id));
      if (!isUndone) showSnackbar({ message: t("assignments.undoTooLate") });
    } catch {
      showSnackbar({ message: t("common.saveFailed") });
    }
  }

  function refuseDecisions(error: string): SubmitOutcome {
    haptics.playFeedback("error");
    return { isStored: false, error };
  }

  return async function submitDecisions(requestedDecisions) {
    const assignments = selectAssignments(client.store.getState());
    const decisions = requestedDecisions.filter(
      ({ assignment: { id } }) =>
        assignments.get(id)?.state !== "completed" && !storingIds.current.has(id),
    );
    const [firstDecision, ...otherDecisions] = decisions;
    if (firstDecision === undefined) return { isStored: false, error: null };
    const commentError = decisions.map((decision) => getCommentError(decision, t)).find(Boolean);
    if (commentError) return refuseDecisions(commentError);

    const ids = decisions.map(({ assignment }) => assignment.id);
    for (const id of ids) storingIds.current.add(id);
    const actions = decisions.map(buildDecisionAction);
    const items = await client.outbox.enqueueActions(actions, { hasUndo: true }).catch(() => null);
    for (const id of ids) storingIds.current.delete(id);
    if (items === null) return refuseDecisions(t("common.saveFailed"));

    haptics.playFeedback(firstDecision.result === "rejected" ? "warning" : "success");
    showSnackbar({
      message: describeDecisions([firstDecision, ...otherDecisions], t),
      action: { label: t("common.undo"), onPress: () => void undoDecisions(items) },
      durationMs: UNDO_PERIOD_MS,
    });
    return { isStored: true, error: null };
  };
}
