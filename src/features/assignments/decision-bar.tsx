import { type ReactElement, useEffect, useState } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { BarError } from "@/features/drafts/bar-error";
import { useHasPreviewRoom } from "@/features/viewer/preview-pane";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";

import { getPrimaryAction, isApprovalKind } from "./decision-rules";
import type { SheetChoice } from "./decision-sheet";
import { DocumentNotices } from "./document-notices";
import { FurtherActions } from "./further-actions";
import { PrimaryButton } from "./primary-button";
import type { ShownDocuments } from "./use-shown-documents";

/** Longer than a double tap, whose second half would otherwise decide the next assignment. */
const AUTO_OPEN_DELAY_MS = 600;

type DecisionBarProps = {
  assignment: Assignment;
  shownDocuments: ShownDocuments;
  isAutoOpened: boolean;
  onOpenDocument: (documentId: string) => void;
  onChoose: (choice: SheetChoice) => void;
  onDecided: () => void;
};

export function DecisionBar({
  assignment,
  shownDocuments,
  isAutoOpened,
  onOpenDocument,
  onChoose,
  onDecided,
}: DecisionBarProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const [error, setError] = useState<string | null>(null);
  const [isDelayed, setIsDelayed] = useState(isAutoOpened);
  const hasPreviewRoom = useHasPreviewRoom();
  const action = getPrimaryAction(assignment.kind);

  useEffect(
    () => (isDelayed ? clock.startTimer(() => setIsDelayed(false), AUTO_OPEN_DELAY_MS) : undefined),
    [clock, isDelayed],
  );

  return (
    <ActionBar isFullWidth={hasPreviewRoom}>
      <DocumentNotices shownDocuments={shownDocuments} onOpenDocument={onOpenDocument} />
      <BarError message={error} />
      <FurtherActions
        assignment={assignment}
        onChooseRecipient={(forwardedToId) => onChoose({ result: "forwarded", forwardedToId })}
      />
      {isApprovalKind(assignment.kind) && (
        <Button
          variant="tonal"
          isExpanded
          label={t("assignments.actions.reject")}
          onPress={() => onChoose({ result: "rejected" })}
        />
      )}
      <PrimaryButton
        action={action}
        label={t(`assignments.actions.${action}`)}
        assignments={[assignment]}
        shownDocuments={shownDocuments}
        isDisabled={isDelayed}
        onSubmitted={(outcome) => {
          setError(outcome.error);
          if (outcome.isStored) onDecided();
        }}
      />
    </ActionBar>
  );
}
