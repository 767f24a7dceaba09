import { revalidateLogic, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import type { Credentials } from "@/sync/session/create-session";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";

import { ConnectLayout } from "./connect-layout";
import { FailureMessage } from "./failure-message";
import { createNewPasswordSchema } from "./form-schemas";
import { NEW_PASSWORD_FIELDS, NewPasswordFields } from "./new-password-fields";
import type { SignInFlow } from "./use-sign-in";

type NewPasswordStepProps = { flow: SignInFlow; credentials: Credentials };

export function NewPasswordStep({ flow, credentials }: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { newPassword: "", confirmation: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createNewPasswordSchema(t) },
    onSubmit: ({ value }) => flow.signIn({ ...credentials, newPassword: value.newPassword }),
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <ConnectLayout
      title={t("connect.newPassword.title")}
      message={t("connect.newPassword.message")}
      hasErrorAtEnd={flow.failure !== null}
      buttons={
        <>
          <Button
            label={t("connect.newPassword.submit")}
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit()}
          />
          <Button
            variant="text"
            size="small"
            label={t("common.back")}
            isDisabled={isSubmitting}
            onPress={flow.cancelPasswordChange}
          />
        </>
      }
    >
      <NewPasswordFields form={form} fields={NEW_PASSWORD_FIELDS} />
      {flow.failure && <FailureMessage failure={flow.failure} />}
    </ConnectLayout>
  );
}
