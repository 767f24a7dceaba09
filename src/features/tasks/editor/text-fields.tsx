import type { ReactElement } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { useTranslation } from "@/i18n";
import { FormTextField } from "@/ui/form/form-text-field";

export function SubjectField(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("tasks.editor.subject")}
      placeholder={t("tasks.editor.subjectPlaceholder")}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => KeyboardController.setFocusTo("next")}
    />
  );
}

export function BodyField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  return <FormTextField multiline label={label} placeholder={t("tasks.editor.optional")} />;
}
