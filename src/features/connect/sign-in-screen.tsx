import { revalidateLogic, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { z } from "zod";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";
import { goBack } from "@/ui/go-back";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";

import { AccountSummary } from "./account-summary";
import { FailureMessage } from "./failure-message";
import { createPasswordSchema } from "./form-schemas";
import { NewPasswordStep } from "./new-password-step";
import { useSignIn } from "./use-sign-in";

/** Renews an expired session. Only the password is asked for, so the account cannot change. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const flow = useSignIn(goBack);
  const form = useAppForm({
    defaultValues: { password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ password: createPasswordSchema(t) }) },
    listeners: { onChange: flow.clearFailure },
    onSubmit: async ({ value: { password } }) => {
      if (account)
        await flow.signIn({ serverUrl: account.serverUrl, login: account.login, password });
    },
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const submitForm = (): void => void form.handleSubmit();

  if (flow.oneTimeCredentials)
    return <NewPasswordStep flow={flow} credentials={flow.oneTimeCredentials} />;
  const { failure } = flow;
  const isPasswordFailure = failure?.code === "wrong_credentials";

  return (
    <Screen>
      <ScreenHeader title={t("connect.expired.title")} navigation="close" />
      <FormBody>
        <Text variant="small" color="textSecondary">
          {t("connect.expired.message")}
        </Text>
        <AccountSummary />
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              label={t("connect.password")}
              isPassword
              autoFocus
              autoComplete="current-password"
              returnKeyType="go"
              error={isPasswordFailure ? failure.message : null}
              onSubmitEditing={submitForm}
            />
          )}
        </form.AppField>
        {failure && !isPasswordFailure && <FailureMessage failure={failure} />}
      </FormBody>
      <ActionBar>
        <Button
          isExpanded
          label={t("connect.signIn")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </Screen>
  );
}
