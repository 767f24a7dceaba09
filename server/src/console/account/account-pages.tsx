import type { VNode } from "preact";

import type { FormState } from "../http/form-submission.js";
import { common } from "../ui/common.messages.js";
import { FormPage } from "../ui/dialog-pages.js";
import { PasswordField, TextField } from "../ui/fields.js";
import { Form } from "../ui/form.js";
import { SignedOutLayout } from "../ui/html-document.js";
import { usePage } from "../ui/page-context.js";
import { messages } from "./account.messages.js";

export function SignInPage({
  form,
  hasAdministrators,
}: {
  form?: FormState;
  hasAdministrators: boolean;
}): VNode {
  const { t } = usePage();
  return (
    <SignedOutLayout title={t(messages.signInTitle)}>
      <p class="secondary">
        {t(hasAdministrators ? messages.signInHint : messages.noAdministrators)}
      </p>
      {!hasAdministrators && <code>npm run cli --prefix server -- admin:create LOGIN</code>}
      <Form state={form} submitLabel={messages.signIn}>
        <TextField name="login" label={common.login} autocomplete="username" />
        <PasswordField name="password" label={messages.password} autocomplete="current-password" />
      </Form>
    </SignedOutLayout>
  );
}

export function PasswordPage({ form }: { form?: FormState }): VNode {
  return (
    <FormPage
      title={messages.changePassword}
      subject={usePage().administratorLogin ?? ""}
      text={messages.changePasswordHint}
      submitLabel={common.save}
      backPath=""
      form={form}
    >
      <PasswordField
        name="password"
        label={messages.currentPassword}
        autocomplete="current-password"
      />
      <PasswordField name="newPassword" label={messages.newPassword} autocomplete="new-password" />
      <PasswordField
        name="confirmation"
        label={messages.confirmation}
        autocomplete="new-password"
      />
    </FormPage>
  );
}
