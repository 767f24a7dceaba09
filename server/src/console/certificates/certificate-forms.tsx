import type { VNode } from "preact";

import type { FormState } from "../http/form-submission.js";
import { common } from "../ui/common.messages.js";
import { FormPage } from "../ui/dialog-pages.js";
import { FileField, PasswordField, SelectField, TextField } from "../ui/fields.js";
import { usePage } from "../ui/page-context.js";
import { messages } from "./certificates.messages.js";
import { CONTENTS } from "./credential-upload.js";

function CredentialFields(): VNode {
  const { t } = usePage();
  return (
    <>
      <FileField label={common.file} />
      <SelectField
        name="content"
        label={messages.content}
        choices={CONTENTS.map((value) => ({ value, label: t(messages[value]) }))}
      />
      <PasswordField name="password" label={messages.filePassword} autocomplete="new-password" />
    </>
  );
}

type Props = { form?: FormState };

export function IssuePage({ form }: Props): VNode {
  return (
    <FormPage
      title={messages.issue}
      text={messages.issueText}
      submitLabel={messages.issue}
      backPath="certificates"
      form={form}
    >
      <TextField name="login" label={messages.employee} />
    </FormPage>
  );
}

export function ImportCertificatePage({ form }: Props): VNode {
  return (
    <FormPage
      title={messages.importTitle}
      text={messages.importText}
      submitLabel={common.import}
      backPath="certificates"
      form={form}
      hasFile
    >
      <TextField name="login" label={messages.employee} />
      <CredentialFields />
    </FormPage>
  );
}

export function NewAuthorityPage({ form }: Props): VNode {
  return (
    <FormPage
      title={messages.newAuthority}
      text={messages.newAuthorityText}
      submitLabel={messages.create}
      backPath="certificates"
      form={form}
    >
      <TextField name="name" label={common.name} />
    </FormPage>
  );
}

export function ImportAuthorityPage({ form }: Props): VNode {
  return (
    <FormPage
      title={messages.importAuthority}
      text={messages.importAuthorityText}
      submitLabel={common.import}
      backPath="certificates"
      form={form}
      hasFile
    >
      <CredentialFields />
    </FormPage>
  );
}
