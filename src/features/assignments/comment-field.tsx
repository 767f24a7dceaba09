import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { TextField, type TextFieldProps } from "@/ui/text-field";

import { getCommentLengthError } from "./decision-rules";

/** Far above the comment limit, so a long paste stays on the screen yet fits one stored value. */
const MAX_DRAFT_LENGTH = 50_000;

type CommentFieldProps = Partial<TextFieldProps> & { value: string };

export function CommentField({ error, ...fieldProps }: CommentFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("assignments.comment.label")}
      placeholder={t("assignments.comment.placeholder")}
      multiline
      maxLength={MAX_DRAFT_LENGTH}
      error={getCommentLengthError(fieldProps.value, t) ?? error}
      {...fieldProps}
    />
  );
}
