import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { z } from "zod";

import { hasErrorCode } from "@/api/gateway-error";
import { changePassword } from "@/api/generated/sdk.gen";
import { createNewPasswordSchema, createPasswordSchema } from "@/features/connect/form-schemas";
import { NEW_PASSWORD_FIELDS, NewPasswordFields } from "@/features/connect/new-password-fields";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";
import { goBack } from "@/ui/go-back";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";
import { useShowSnackbar } from "@/ui/snackbar";

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const [isPasswordWrong, setIsPasswordWrong] = useState(false);

  async function sendPasswords(currentPassword: string, newPassword: string): Promise<void> {
    try {
      await client.callGateway(z.unknown(), (options) =>
        changePassword({ ...options, body: { currentPassword, newPassword } }),
      );
      showSnackbar({ message: t("profile.password.changed") });
      goBack();
    } catch (error) {
      if (hasErrorCode(error, "wrong_password")) setIsPasswordWrong(true);
      else if (hasErrorCode(error, "no_response"))
        showSnackbar({ message: t("profile.password.needsConnection") });
      else showError(error);
    }
  }

  const form = useAppForm({
    defaultValues: { currentPassword: "", newPassword: "", confirmation: "" },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: z
        .object({ currentPassword: createPasswordSchema(t) })
        .and(createNewPasswordSchema(t)),
    },
    listeners: { onChange: () => setIsPasswordWrong(false) },
    onSubmit: ({ value }) => sendPasswords(value.currentPassword, value.newPassword),
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  return (
    <Screen>
      <ScreenHeader title={t("profile.password.title")} />
      <FormBody>
        <form.AppField name="currentPassword">
          {(field) => (
            <field.TextField
              label={t("profile.password.current")}
              isPassword
              autoComplete="current-password"
              error={isPasswordWrong ? t("errors.wrong_password") : null}
            />
          )}
        </form.AppField>
        <NewPasswordFields form={form} fields={NEW_PASSWORD_FIELDS} />
      </FormBody>
      <ActionBar>
        <Button
          isExpanded
          label={t("common.save")}
          isLoading={isSubmitting}
          onPress={() => void form.handleSubmit()}
        />
      </ActionBar>
    </Screen>
  );
}
