import { isSameDay } from "date-fns/isSameDay";

import type { Assignment } from "@/api/generated/types.gen";
import { isOverdue } from "@/features/assignments/deadline-rules";
import { getStepStatus } from "@/features/tasks/step-status";
import type { TFunction } from "@/i18n";
import type { DateFormatters } from "@/i18n/date-formatters";
import type { ColorName } from "@/theme/colors";

type RowContext = { t: TFunction; formatters: DateFormatters; now: Date };

export function isUnread({ isRead, state }: Assignment): boolean {
  return !isRead && state !== "completed";
}

/** The corner of a row: when it was completed, or when it is due. */
export function getRowDate(
  assignment: Assignment,
  { formatters, now }: RowContext,
): { text: string; color: ColorName } | null {
  const { state, completedAt, deadline } = assignment;
  if (state === "completed") {
    if (completedAt === null) return null;
    return { text: formatters.formatShortDate(completedAt, now), color: "textSecondary" };
  }
  if (deadline === null) return null;
  const text = formatters.formatShortDeadline(deadline, now);
  if (isOverdue(assignment, now)) return { text, color: "danger" };
  return { text, color: isSameDay(deadline, now) ? "textPrimary" : "textSecondary" };
}

/** What a screen reader says for the row, apart from its sync state and draft. */
export function listRowLabelParts(
  assignment: Assignment,
  { t, formatters, now }: RowContext,
): string[] {
  const { subject, authorName, kind, deadline, attachmentRefs } = assignment;
  const status = getStepStatus(assignment, kind);
  const parts = [subject, authorName, t(`assignments.kinds.${kind}`)];
  if (isUnread(assignment)) parts.push(t("inbox.row.unread"));
  if (status !== "waiting") parts.push(t(`assignments.statuses.${status}`));
  else if (deadline !== null) parts.push(formatters.formatDeadline(deadline, now));
  if (attachmentRefs.length > 0)
    parts.push(t("inbox.row.attachments", { count: attachmentRefs.length }));
  return parts;
}
