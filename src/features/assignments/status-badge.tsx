import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { getStepStatus, STEP_APPEARANCES } from "@/features/tasks/step-status";
import { useTranslation } from "@/i18n";
import { Badge } from "@/ui/badge";

/** The result of a completed assignment. An open one has none. */
export function StatusBadge({ assignment }: { assignment: Assignment }): ReactElement | null {
  const { t } = useTranslation();
  const status = getStepStatus(assignment, assignment.kind);
  if (status === "waiting") return null;
  return <Badge {...STEP_APPEARANCES[status]} label={t(`assignments.statuses.${status}`)} />;
}
