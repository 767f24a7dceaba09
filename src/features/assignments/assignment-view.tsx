import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { AttachmentList } from "@/features/attachments/attachment-list";
import { ParentChain } from "@/features/tasks/parent-chain";
import { RouteHistory } from "@/features/tasks/route-history";
import { useAppSelector } from "@/state/app-state-provider";
import { selectFailedItem } from "@/sync/outbox/outbox-selectors";
import { selectTasks } from "@/sync/views/row-selectors";
import { FormBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";

import { AssignmentOutcome } from "./assignment-outcome";
import { AssignmentSummary } from "./assignment-summary";
import { AttachmentPane } from "./attachment-pane";
import { CommentField } from "./comment-field";
import { DecisionBar } from "./decision-bar";
import { DecisionFailure } from "./decision-failure";
import { listBoundDocumentIds } from "./decision-rules";
import { DecisionSheet, type SheetChoice } from "./decision-sheet";
import { useAttachmentPane } from "./use-attachment-pane";
import { useCommentDraft } from "./use-comment-draft";
import { useReadMark } from "./use-read-mark";
import { useShownDocuments } from "./use-shown-documents";

type AssignmentViewProps = { assignment: Assignment; isAutoOpened: boolean; onDecided: () => void };

export function AssignmentView(props: AssignmentViewProps): ReactElement {
  const { assignment, onDecided } = props;
  const { id, taskId, instruction, attachmentRefs } = assignment;
  const task = useAppSelector((state) => selectTasks(state).get(taskId));
  const failedItem = useAppSelector((state) => selectFailedItem(state, "assignment", id));
  const shownDocuments = useShownDocuments(listBoundDocumentIds(assignment));
  const pane = useAttachmentPane(assignment);
  const draft = useCommentDraft(id);
  const [choice, setChoice] = useState<SheetChoice>({ result: "rejected" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useReadMark(id);

  const isCompleted = assignment.state === "completed";
  const isDecidable = !isCompleted && failedItem === undefined;
  return (
    <>
      <View style={styles.columns}>
        <FormBody style={styles.body}>
          <AssignmentSummary assignment={assignment} />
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
          {isCompleted && <AssignmentOutcome assignment={assignment} draftComment={draft.value} />}
          {instruction !== "" && <Text selectable>{instruction}</Text>}
          <AttachmentList
            attachments={attachmentRefs}
            highlightedId={pane.documentId}
            onOpen={pane.openAttachment}
          />
          {task && <ParentChain task={task} />}
          {task && <RouteHistory task={task} />}
          {isDecidable && <CommentField {...draft} />}
        </FormBody>
        {pane.documentId !== undefined && <AttachmentPane documentId={pane.documentId} />}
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
        assignment={assignment}
        draft={draft}
        onClose={() => setIsSheetOpen(false)}
        onDecided={onDecided}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  body: { flex: 1 },
});
