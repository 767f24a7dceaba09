import { type ReactElement, useState } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";
import { Sheet } from "@/ui/sheet";

import { CommentField } from "./comment-field";
import type { CommentDraft } from "./use-comment-draft";
import { useSubmitDecisions } from "./use-submit-decisions";

export type SheetChoice = { result: "rejected" } | { result: "forwarded"; forwardedToId: string };

type DecisionSheetProps = {
  isOpen: boolean;
  choice: SheetChoice;
  assignments: readonly Assignment[];
  draft: CommentDraft;
  onClose: () => void;
  onDecided: () => void;
};

/** Takes the comment of a rejection or a forward, and confirms it. */
export function DecisionSheet({
  choice,
  assignments,
  draft,
  onDecided,
  ...sheetProps
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const getName = useEmployeeNames();
  const submitDecisions = useSubmitDecisions();
  const [submitError, setSubmitError] = useState<string | null>(null);
  const isRejection = choice.result === "rejected";
  const isSingle = assignments.length === 1;

  function closeSheet(): void {
    setSubmitError(null);
    sheetProps.onClose();
  }

  async function confirmChoice(): Promise<void> {
    const outcome = await submitDecisions(
      assignments.map((assignment) => ({ ...choice, assignment, comment: draft.value })),
    );
    setSubmitError(outcome.error);
    if (!outcome.isStored) return;
    closeSheet();
    onDecided();
  }

  return (
    <Sheet
      isOpen={sheetProps.isOpen}
      onClose={closeSheet}
      title={
        isRejection
          ? t(isSingle ? "assignments.rejectTitle" : "assignments.rejectSeveralTitle")
          : t("assignments.forwardTitle", { name: getName(choice.forwardedToId) })
      }
      subtitle={
        isSingle
          ? assignments[0]?.subject
          : t("assignments.sharedComment", { total: assignments.length })
      }
      footer={
        <>
          <Button variant="tonal" isExpanded label={t("common.cancel")} onPress={closeSheet} />
          <Button
            isExpanded
            isDestructive={isRejection}
            label={t(isRejection ? "assignments.actions.reject" : "assignments.actions.forward")}
            accessibilityLabel={t(`assignments.confirm.${choice.result}`)}
            onPress={confirmChoice}
          />
        </>
      }
    >
      <CommentField
        autoFocus={isRejection}
        label={t(`assignments.comment.labels.${choice.result}`)}
        placeholder={isRejection ? t("assignments.comment.reasonPlaceholder") : undefined}
        value={draft.value}
        error={submitError ?? draft.error}
        onChangeText={(comment) => {
          setSubmitError(null);
          draft.onChangeText(comment);
        }}
      />
    </Sheet>
  );
}
