import { useRef } from "react";
import type { TextInput } from "react-native";

import { LIMITS } from "@/api/limits";
import { useTranslation } from "@/i18n";
import { withFieldGroup } from "@/ui/form/use-app-form";

export const NEW_PASSWORD_FIELDS = {
  newPassword: "newPassword",
  confirmation: "confirmation",
} as const;

export const NewPasswordFields = withFieldGroup({
  defaultValues: { newPassword: "", confirmation: "" },
  render: function NewPasswordFieldGroup({ group }) {
    const { t } = useTranslation();
    const confirmationRef = useRef<TextInput>(null);
    return (
      <>
        <group.AppField name="newPassword">
          {(field) => (
            <field.TextField
              label={t("connect.newPassword.label")}
              hint={t("connect.newPassword.tooShort", { limit: LIMITS.passwordMinLength })}
              isPassword
              autoComplete="new-password"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => confirmationRef.current?.focus()}
            />
          )}
        </group.AppField>
        <group.AppField name="confirmation">
          {(field) => (
            <field.TextField
              ref={confirmationRef}
              label={t("connect.newPassword.confirmation")}
              isPassword
              autoComplete="new-password"
              returnKeyType="go"
              onSubmitEditing={() => void group.handleSubmit()}
            />
          )}
        </group.AppField>
      </>
    );
  },
});
