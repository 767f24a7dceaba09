import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { Banner } from "@/ui/banner";

import { UnsentComment } from "./unsent-comment";

/** What a completed assignment adds to its status: why it ended, and any text left unsent. */
export function AssignmentOutcome({
  assignment: { id, result },
}: {
  assignment: Assignment;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {result === null && (
        <Banner icon={InformationCircleIcon} message={t("assignments.withdrawnHint")} />
      )}
      <UnsentComment assignmentId={id} />
    </>
  );
}
