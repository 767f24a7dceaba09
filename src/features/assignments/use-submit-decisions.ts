import { useRef } from "react";

import { useOfferUndo } from "@/features/sync-status/use-offer-undo";
import { useReportError } from "@/features/sync-status/use-show-error";
import { getStepStatus } from "@/features/tasks/step-status";
import { type TFunction, useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { selectAssignments } from "@/sync/views/row-selectors";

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
  const offerUndo = useOfferUndo();
  const reportError = useReportError();
  const storingIds = useRef(new Set<string>());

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
    const items = await client.outbox.enqueueActions(actions, { hasUndo: true }).catch(reportError);
    for (const id of ids) storingIds.current.delete(id);
    if (!items) return refuseDecisions(t("common.saveFailed"));

    haptics.playFeedback(firstDecision.result === "rejected" ? "warning" : "success");
    offerUndo(describeDecisions([firstDecision, ...otherDecisions], t), items);
    return { isStored: true, error: null };
  };
}
