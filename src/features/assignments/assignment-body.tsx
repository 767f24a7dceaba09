import type { ReactElement, ReactNode } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { AttachmentList } from "@/features/attachments/attachment-list";
import { ParentChain } from "@/features/tasks/parent-chain";
import { RouteHistory } from "@/features/tasks/route-history";
import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { Text } from "@/ui/text";

import { AssignmentSummary } from "./assignment-summary";
import type { AttachmentPaneState } from "./use-attachment-pane";

type AssignmentBodyProps = {
  assignment: Assignment;
  pane: AttachmentPaneState;
  /** Notices, which stand between the summary and the instruction. */
  children: ReactNode;
};

export function AssignmentBody({ assignment, pane, children }: AssignmentBodyProps): ReactElement {
  const { taskId, instruction, attachmentRefs } = assignment;
  const task = useAppSelector((state) => selectTasks(state).get(taskId));
  return (
    <>
      <AssignmentSummary assignment={assignment} />
      {children}
      {instruction !== "" && <Text selectable>{instruction}</Text>}
      <AttachmentList
        attachments={attachmentRefs}
        highlightedId={pane.documentId}
        onOpen={pane.openAttachment}
      />
      {task && <ParentChain task={task} />}
      {task && <RouteHistory task={task} />}
    </>
  );
}
