import type { Assignment, CompleteAssignmentRequest, TaskStep } from "@/api/generated/types.gen";

import type { OutboxItem } from "../outbox/outbox-item";
import type { LayeredMap } from "../replica/layered-map";
import { updateRow } from "./local-rows";

export function applyAssignmentItem(assignments: LayeredMap<Assignment>, item: OutboxItem): void {
  if (item.entity !== "assignment") return;
  updateRow(assignments, item.entityId, (assignment): Assignment => {
    if (assignment.state === "completed") return assignment;
    if (item.op === "complete") return { ...applyDecision(assignment, item), isRead: true };
    return { ...assignment, isRead: true, state: "inProgress" };
  });
}

/** An assignment and its step in the task's history record a decision in the same fields. */
export function applyDecision<Row extends Assignment | TaskStep>(
  row: Row,
  { payload, createdAt }: CompleteAssignmentRequest,
): Row {
  const { result, comment, forwardedToId } = payload;
  return {
    ...row,
    state: "completed",
    result,
    resultComment: comment,
    forwardedToId,
    completedAt: createdAt,
  };
}
