import type { Assignment, AssignmentResult, TaskKind } from "@/api/generated/types.gen";
import { LIMITS } from "@/api/limits";
import { getLengthError } from "@/features/drafts/length-error";
import type { TFunction } from "@/i18n";
import { getTextLength, normalizeText } from "@/lib/text-length";
import { listAttachedDocumentIds } from "@/sync/files/version-files";
import type { OutboxAction } from "@/sync/outbox/outbox-item";
import { buildReviewedDocument, type DocumentSnapshot } from "@/sync/views/reviewed-documents";

export type PrimaryAction = "complete" | "approve" | "sign";

export type Decision = {
  assignment: Assignment;
  result: AssignmentResult;
  comment: string;
  forwardedToId?: string;
  /** The attached documents as the user was shown them. Only an approval carries them. */
  snapshots?: readonly DocumentSnapshot[];
};

export type PrimaryDecision = Decision & { snapshots: DocumentSnapshot[] };

export function getPrimaryAction(kind: TaskKind): PrimaryAction {
  if (kind === "approval") return "approve";
  return kind === "sign" ? "sign" : "complete";
}

/** Approval and sign assignments end in `approved` or `rejected`, the others in `done`. */
export function isApprovalKind(kind: TaskKind): boolean {
  return getPrimaryAction(kind) !== "complete";
}

/** The documents that the assignment's primary action is bound to. */
export function listBoundDocumentIds(assignment: Assignment): string[] {
  return isApprovalKind(assignment.kind) ? listAttachedDocumentIds(assignment) : [];
}

export function buildPrimaryDecision(
  assignment: Assignment,
  comment: string,
  snapshotsById: ReadonlyMap<string, DocumentSnapshot>,
): PrimaryDecision {
  return {
    assignment,
    result: isApprovalKind(assignment.kind) ? "approved" : "done",
    comment,
    snapshots: listBoundDocumentIds(assignment).flatMap((id) => snapshotsById.get(id) ?? []),
  };
}

export function getCommentLengthError(comment: string, t: TFunction): string | null {
  return getLengthError(comment, LIMITS.commentLength, t);
}

export function getCommentError(
  { result, comment }: Pick<Decision, "result" | "comment">,
  t: TFunction,
): string | null {
  if (result === "rejected" && getTextLength(comment) === 0)
    return t("assignments.comment.required");
  return getCommentLengthError(comment, t);
}

export function buildDecisionAction(decision: Decision): OutboxAction {
  const { assignment, result, comment, forwardedToId = null, snapshots = [] } = decision;
  return {
    entity: "assignment",
    op: "complete",
    entityId: assignment.id,
    title: assignment.subject,
    payload: {
      result,
      comment: normalizeText(comment) || null,
      forwardedToId,
      reviewedDocuments: snapshots.map(buildReviewedDocument),
    },
  };
}
