import SignatureIcon from "@hugeicons/core-free-icons/SignatureIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useSyncClient } from "@/state/app-state-provider";
import { Button } from "@/ui/button";

import { selectCommentDraft } from "./comment-drafts";
import { buildPrimaryDecision, type Decision, type PrimaryAction } from "./decision-rules";
import type { ShownDocuments } from "./use-shown-documents";
import { type SubmitOutcome, useSubmitDecisions } from "./use-submit-decisions";

type PrimaryButtonProps = {
  action: PrimaryAction;
  label: string;
  /** All of them have `action` as their primary action. */
  assignments: readonly Assignment[];
  shownDocuments: ShownDocuments;
  variant?: "filled" | "tonal";
  isDisabled?: boolean;
  onSubmitted: (outcome: SubmitOutcome) => void;
};

/** Completes, approves or signs the assignments, each with its own draft comment. */
export function PrimaryButton({
  action,
  assignments,
  shownDocuments: { snapshots, isReady },
  isDisabled = false,
  onSubmitted,
  ...buttonProps
}: PrimaryButtonProps): ReactElement {
  const { store } = useSyncClient();
  const submitDecisions = useSubmitDecisions();

  function buildDecisions(): Decision[] {
    const state = store.getState();
    return assignments.map((assignment) =>
      buildPrimaryDecision(assignment, selectCommentDraft(state, assignment.id), snapshots),
    );
  }

  return (
    <Button
      {...buttonProps}
      isExpanded
      icon={action === "sign" ? SignatureIcon : Tick02Icon}
      isDisabled={isDisabled || (action !== "complete" && !isReady)}
      onPress={async () => onSubmitted(await submitDecisions(buildDecisions()))}
    />
  );
}
