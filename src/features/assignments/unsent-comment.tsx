import Comment01Icon from "@hugeicons/core-free-icons/Comment01Icon";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useTranslation } from "@/i18n";
import { normalizeText } from "@/lib/text-length";
import { useAppSelector } from "@/state/app-state-provider";
import { selectAssignments } from "@/sync/views/row-selectors";
import { Banner } from "@/ui/banner";

import { selectCommentDraft } from "./comment-drafts";

type UnsentCommentProps = { assignmentId: string; style?: StyleProp<ViewStyle> };

/** The text that the user typed for an assignment that has since ended or left the device. */
export function UnsentComment({ assignmentId, style }: UnsentCommentProps): ReactElement | null {
  const { t } = useTranslation();
  const draft = normalizeText(useAppSelector((state) => selectCommentDraft(state, assignmentId)));
  const sentComment = useAppSelector(
    (state) => selectAssignments(state).get(assignmentId)?.resultComment,
  );
  if (draft === "" || draft === sentComment) return null;
  return (
    <Banner
      icon={Comment01Icon}
      title={t("assignments.comment.unsent")}
      message={draft}
      style={style}
    />
  );
}
