import type { Assignment, AssignmentResult } from "@/api/generated/types.gen";
import type { RootState } from "@/sync/store";
import { buildReviewedDocument, captureDocument } from "@/sync/views/reviewed-documents";
import {
  selectAssignments,
  selectDocuments,
  selectNotifications,
} from "@/sync/views/row-selectors";

import { EMPLOYEE_IDS } from "../setup/organisation";
import { type ActionContext, type PrepareAction, submitActions } from "./action-context";

const RESULTS_BY_KIND: Record<Assignment["kind"], AssignmentResult[]> = {
  simple: ["done"],
  review: ["done"],
  approval: ["approved", "approved", "approved", "rejected"],
  sign: ["rejected"],
};

export function listOpenAssignments(state: RootState) {
  return [...selectAssignments(state).values()]
    .filter((assignment) => assignment.state !== "completed")
    .sort((first, second) => first.subject.localeCompare(second.subject));
}

/** Undefined while one of the attached documents is not on the device. */
export function captureAttachments(state: RootState, { attachmentRefs }: Assignment) {
  const documents = attachmentRefs.flatMap(({ refId }) => selectDocuments(state).get(refId) ?? []);
  return documents.length === attachmentRefs.length ? documents.map(captureDocument) : undefined;
}

function prepareCompletion(
  context: ActionContext,
  assignment: Assignment,
  result: AssignmentResult,
  forwardedToId: string | null = null,
) {
  const shownDocuments = result === "approved" ? captureAttachments(context.state, assignment) : [];
  if (!shownDocuments) return undefined;
  const comment = context.history.createLabel("comment");
  const reviewedDocuments = shownDocuments.map(buildReviewedDocument);
  const payload = { result, comment, forwardedToId, reviewedDocuments };
  const action = {
    entity: "assignment",
    op: "complete",
    entityId: assignment.id,
    payload,
  } as const;
  return () => submitActions(context, [action], { hasUndo: true, shownDocuments });
}

export const decide: PrepareAction = (context) => {
  const assignment = context.chooseOne(listOpenAssignments(context.state));
  if (!assignment) return undefined;
  return prepareCompletion(
    context,
    assignment,
    context.chooseOne(RESULTS_BY_KIND[assignment.kind])!,
  );
};

export const forward: PrepareAction = (context) => {
  const assignment = context.chooseOne(listOpenAssignments(context.state));
  const recipientId = context.chooseOne(
    EMPLOYEE_IDS.filter((id) => id !== assignment?.performerId),
  );
  return assignment && prepareCompletion(context, assignment, "forwarded", recipientId);
};

export const readAssignment: PrepareAction = (context) => {
  const unread = listOpenAssignments(context.state).filter(({ isRead }) => !isRead);
  const entityId = context.chooseOne(unread)?.id;
  if (!entityId) return undefined;
  const payload = { isRead: true } as const;
  return () => submitActions(context, [{ entity: "assignment", op: "update", entityId, payload }]);
};

export const readNotice: PrepareAction = (context) => {
  const unread = [...selectNotifications(context.state).values()]
    .filter(({ type, read }) => type === "notice" && !read)
    .sort((first, second) => first.receivedAt.localeCompare(second.receivedAt));
  const entityId = context.chooseOne(unread)?.id;
  if (!entityId) return undefined;
  const payload = { read: true } as const;
  return () =>
    submitActions(context, [{ entity: "notification", op: "update", entityId, payload }]);
};
