import { useState } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";

import { saveCommentDraft, selectCommentDraft } from "./comment-drafts";

export type CommentDraft = {
  value: string;
  onChangeText: (comment: string) => void;
  /** Set while the last change could not be stored. */
  error?: string | null;
};

export function useCommentDraft(assignmentId: string): CommentDraft {
  const { t } = useTranslation();
  const client = useSyncClient();
  const value = useAppSelector((state) => selectCommentDraft(state, assignmentId));
  const [isStored, setIsStored] = useState(true);
  return {
    value,
    error: isStored ? null : t("common.saveFailed"),
    onChangeText(comment) {
      saveCommentDraft(client, assignmentId, comment).then(
        () => setIsStored(true),
        () => setIsStored(false),
      );
    },
  };
}
