import SignatureIcon from "@hugeicons/core-free-icons/SignatureIcon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { useSignSheet } from "@/features/signing/use-sign-sheet";
import { useTranslation } from "@/i18n";
import { normalizeText } from "@/lib/text-length";
import { useSyncClient } from "@/state/app-state-provider";
import { Button } from "@/ui/button";

import { selectCommentDraft } from "./comment-drafts";
import {
  buildPrimaryDecision,
  type PrimaryDecision,
  getCommentLengthError,
  type PrimaryAction,
} from "./decision-rules";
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
  shownDocuments,
  isDisabled = false,
  onSubmitted,
  ...buttonProps
}: PrimaryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSyncClient();
  const submitDecisions = useSubmitDecisions();
  const { signAssignments, signSheet } = useSignSheet({
    onSigned: () => onSubmitted({ isStored: true, error: null }),
  });

  function buildDecisions(): PrimaryDecision[] {
    const state = store.getState();
    return assignments.map((assignment) =>
      buildPrimaryDecision(
        assignment,
        selectCommentDraft(state, assignment.id),
        shownDocuments.snapshots,
      ),
    );
  }

  async function decideAssignments(): Promise<void> {
    const decisions = buildDecisions();
    // A sign assignment without documents has nothing to sign, and is only approved.
    if (action !== "sign" || decisions.every(({ snapshots }) => snapshots.length === 0)) {
      onSubmitted(await submitDecisions(decisions));
      return;
    }
    const error = decisions.map(({ comment }) => getCommentLengthError(comment, t)).find(Boolean);
    if (error) onSubmitted({ isStored: false, error });
    else
      signAssignments(
        decisions.map((row) => ({ ...row, comment: normalizeText(row.comment) || null })),
      );
  }

  return (
    <>
      <Button
        {...buttonProps}
        isExpanded
        icon={action === "sign" ? SignatureIcon : Tick02Icon}
        isDisabled={isDisabled || (action !== "complete" && !shownDocuments.isReady)}
        onPress={decideAssignments}
      />
      <View style={styles.overlay}>{signSheet}</View>
    </>
  );
}

// Out of the flow, so that the bar adds no gap for it.
const styles = StyleSheet.create({ overlay: { position: "absolute" } });
