import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { Assignment } from "@/api/generated/types.gen";
import { PreviewPane } from "@/features/viewer/preview-pane";
import { useAppSelector } from "@/state/app-state-provider";
import { selectFailedItem } from "@/sync/outbox/outbox-selectors";
import { FormBody } from "@/ui/screen-body";

import { AssignmentBody } from "./assignment-body";
import { AssignmentOutcome } from "./assignment-outcome";
import { CommentField } from "./comment-field";
import { DecisionBar } from "./decision-bar";
import { DecisionFailure } from "./decision-failure";
import { DecisionSheet, type SheetChoice } from "./decision-sheet";
import { useAttachmentPane } from "./use-attachment-pane";
import { useCommentDraft } from "./use-comment-draft";
import { useReadMark } from "./use-read-mark";
import { useSavedShownDocuments } from "./use-shown-documents";

type AssignmentViewProps = { assignment: Assignment; isAutoOpened: boolean; onDecided: () => void };

export function AssignmentView(props: AssignmentViewProps): ReactElement {
  const { assignment, onDecided } = props;
  const { id } = assignment;
  const failedItem = useAppSelector((state) => selectFailedItem(state, "assignment", id));
  const shownDocuments = useSavedShownDocuments(assignment);
  const pane = useAttachmentPane(assignment);
  const draft = useCommentDraft(id);
  const [choice, setChoice] = useState<SheetChoice>({ result: "rejected" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useReadMark(id);

  function closeSheet(): void {
    setIsSheetOpen(false);
    // The text stays in the comment field and goes with any other decision, so it must be in view.
    if (draft.value !== "") scrollView.current?.scrollToEnd();
  }

  const isCompleted = assignment.state === "completed";
  const isDecidable = !isCompleted && failedItem === undefined;
  return (
    <>
      <View style={styles.columns}>
        <View style={styles.body}>
          <FormBody ref={scrollView}>
            <AssignmentBody assignment={assignment} pane={pane}>
              {failedItem && (
                <DecisionFailure
                  assignmentId={id}
                  failedItem={failedItem}
                  onReviewDocument={(documentId) => {
                    shownDocuments.acceptChange(documentId);
                    pane.openDocument(documentId);
                  }}
                />
              )}
              {isCompleted && <AssignmentOutcome assignment={assignment} />}
            </AssignmentBody>
            {isDecidable && <CommentField {...draft} />}
          </FormBody>
        </View>
        {pane.documentId !== undefined && <PreviewPane documentId={pane.documentId} />}
      </View>
      {isDecidable && (
        <DecisionBar
          {...props}
          shownDocuments={shownDocuments}
          onOpenDocument={pane.openDocument}
          onChoose={(newChoice) => {
            setChoice(newChoice);
            setIsSheetOpen(true);
          }}
        />
      )}
      <DecisionSheet
        isOpen={isSheetOpen && isDecidable}
        choice={choice}
        assignments={[assignment]}
        draft={draft}
        onClose={closeSheet}
        onDecided={onDecided}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  body: { flex: 1 },
});
