import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { z } from "zod";

import { hasErrorCode } from "@/api/gateway-error";
import { useTranslation } from "@/i18n";
import { MAX_PIN_ATTEMPTS } from "@/platform/cert-store";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { ErrorText } from "@/ui/field";
import { useAppForm } from "@/ui/form/use-app-form";
import { FormBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";

import { createNewPinSchema } from "./new-pin-schema";
import type { NewPinValues } from "./new-pin-schema";
import { createPinSchema, PIN_INPUT_PROPS, PIN_LENGTH } from "./pin-field";
import { getSigningErrorMessage, isWrongPinError } from "./signing-error-message";
import { useKeyOperation } from "./use-key-operation";

const PASSWORD_INPUT_PROPS = { isPassword: true, autoComplete: "current-password" } as const;

type NewPinFormProps = {
  purpose: "enrol" | "changePin";
  onSubmit: (values: NewPinValues) => Promise<void>;
};

export function NewPinForm({ purpose, onSubmit }: NewPinFormProps): ReactElement {
  const { t } = useTranslation();
  const operation = useKeyOperation(onSubmit);
  const isEnrolment = purpose === "enrol";
  const secretSchema = isEnrolment
    ? z.string().min(1, t("signing.passwordRequired"))
    : createPinSchema(t);
  const form = useAppForm({
    defaultValues: { secret: "", pin: "", repeatedPin: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createNewPinSchema(secretSchema, t) },
    onSubmit: ({ value }) => operation.mutate(value),
  });
  const error = operation.error ? getSigningErrorMessage(operation.error, t) : undefined;
  const isSecretError =
    isWrongPinError(operation.error) || hasErrorCode(operation.error, "wrong_password");
  const submitForm = (): void => {
    if (!operation.isPending) void form.handleSubmit();
  };

  return (
    <>
      <FormBody>
        <Text variant="small" color="textSecondary">
          {t(`signing.${purpose}.description`, { attemptCount: MAX_PIN_ATTEMPTS })}
        </Text>
        <form.AppField name="secret">
          {(field) => (
            <field.TextField
              {...(isEnrolment ? PASSWORD_INPUT_PROPS : PIN_INPUT_PROPS)}
              label={t(`signing.${purpose}.secret`)}
              error={isSecretError ? error : undefined}
            />
          )}
        </form.AppField>
        <form.AppField name="pin">
          {(field) => (
            <field.TextField
              {...PIN_INPUT_PROPS}
              label={t("signing.newPin")}
              hint={t("signing.pinHint", PIN_LENGTH)}
            />
          )}
        </form.AppField>
        <form.AppField name="repeatedPin">
          {(field) => (
            <field.TextField
              {...PIN_INPUT_PROPS}
              label={t("signing.repeatPin")}
              onSubmitEditing={submitForm}
            />
          )}
        </form.AppField>
        {error !== undefined && !isSecretError && <ErrorText message={error} />}
      </FormBody>
      <ActionBar>
        <Button
          isExpanded
          label={t(`signing.${purpose}.submit`)}
          isLoading={operation.isPending}
          onPress={submitForm}
        />
      </ActionBar>
    </>
  );
}
