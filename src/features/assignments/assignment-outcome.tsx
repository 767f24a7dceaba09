import Comment01Icon from "@hugeicons/core-free-icons/Comment01Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { normalizeText } from "@/lib/text-length";
import { Banner } from "@/ui/banner";

type AssignmentOutcomeProps = { assignment: Assignment; draftComment: string };

/** What a completed assignment adds to its status: why it ended, and any text left unsent. */
export function AssignmentOutcome({
  assignment: { result, resultComment },
  draftComment,
}: AssignmentOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const draft = normalizeText(draftComment);
  return (
    <>
      {result === null && (
        <Banner icon={InformationCircleIcon} message={t("assignments.withdrawnHint")} />
      )}
      {draft !== "" && draft !== resultComment && (
        <Banner icon={Comment01Icon} title={t("assignments.comment.unsent")} message={draft} />
      )}
    </>
  );
}
