import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { useStoredValue } from "@/state/use-stored-value";
import { syncNoticeValue } from "@/sync/session/session-values";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";

import { AddressStatus } from "./address-status";
import { ConnectLayout } from "./connect-layout";
import { FailureMessage } from "./failure-message";
import { createConnectSchema } from "./form-schemas";
import { NewPasswordStep } from "./new-password-step";
import { ScanCodeButton } from "./scan-code-button";
import { SetupNotice } from "./setup-notice";
import { useSetupAddress } from "./use-setup-address";
import { useSignIn } from "./use-sign-in";

const IDENTIFIER_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

export function ConnectForm(): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const [notice, setNotice] = useStoredValue(syncNoticeValue);
  const flow = useSignIn(() => void setNotice(null).catch(showError));
  const loginRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const schema = createConnectSchema(t, useAdapters().deviceInfo.isHttpAllowed);
  const form = useAppForm({
    defaultValues: { address: "", login: "", password: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: flow.clearFailure },
    onSubmit: ({ value }) => {
      const { address, login, password } = schema.parse(value);
      return flow.signIn({ serverUrl: address, login, password });
    },
  });
  const { received, receiveAddress } = useSetupAddress((address) => {
    form.setFieldValue("address", address);
    // Anyone can send a link, so a password typed for another gateway must not go to this one.
    form.resetField("password");
    flow.clearFailure();
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const submitForm = (): void => void form.handleSubmit();

  if (flow.oneTimeCredentials)
    return <NewPasswordStep flow={flow} credentials={flow.oneTimeCredentials} />;
  const { failure } = flow;
  const isAddressFailure =
    failure?.code === "gateway_unreachable" || failure?.code === "unsupported_version";
  const isPasswordFailure = failure?.code === "wrong_credentials";
  const isOtherFailure =
    failure !== null && !isAddressFailure && !isPasswordFailure && failure.code !== "device_wiped";

  return (
    <ConnectLayout
      title={t("connect.title")}
      message={t("connect.subtitle")}
      hasErrorAtEnd={isPasswordFailure || isOtherFailure}
      buttons={
        <>
          <Button label={t("connect.signIn")} isLoading={isSubmitting} onPress={submitForm} />
          <ScanCodeButton onAddress={receiveAddress} />
        </>
      }
    >
      {notice === "deviceWiped" && (
        <Banner icon={InformationCircleIcon} tone="warning" message={t("connect.wiped")} />
      )}
      {received && <SetupNotice problem={received.problem} />}
      <form.AppField name="address">
        {(field) => (
          <field.TextField
            {...IDENTIFIER_INPUT_PROPS}
            label={t("connect.address")}
            placeholder="docs.example.com"
            inputMode="url"
            autoComplete="off"
            hint={
              isAddressFailure ? (
                <FailureMessage failure={failure} />
              ) : (
                <AddressStatus address={field.state.value} />
              )
            }
            onSubmitEditing={() => loginRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="login">
        {(field) => (
          <field.TextField
            {...IDENTIFIER_INPUT_PROPS}
            ref={loginRef}
            label={t("connect.login")}
            autoComplete="username"
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
        )}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            ref={passwordRef}
            label={t("connect.password")}
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            error={isPasswordFailure ? failure.message : null}
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      {isOtherFailure && <FailureMessage failure={failure} />}
    </ConnectLayout>
  );
}
