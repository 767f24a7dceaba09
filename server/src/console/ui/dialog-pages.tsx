import type { ComponentChildren, VNode } from "preact";

import type { Message } from "../../localization/message.js";
import type { FormState } from "../http/form-submission.js";
import { LinkButton } from "./buttons.js";
import { common } from "./common.messages.js";
import { Card } from "./containers.js";
import { Form } from "./form.js";
import { Layout } from "./layout.js";
import { usePage } from "./page-context.js";

type FormPageProps = {
  title: Message;
  subject?: string;
  text?: Message;
  submitLabel: Message;
  backPath: string;
  form?: FormState;
  isDestructive?: boolean;
  hasFile?: boolean;
  children?: ComponentChildren;
};

/** A page with one form. Without fields it asks for a confirmation. */
export function FormPage({
  title,
  subject,
  text,
  submitLabel,
  backPath,
  form,
  isDestructive,
  hasFile,
  children,
}: FormPageProps): VNode {
  const { t } = usePage();
  return (
    <Layout title={t(title)} subtitle={subject} backPath={backPath} isNarrow>
      <Card>
        {text && <p>{t(text)}</p>}
        <Form
          state={form}
          submitLabel={submitLabel}
          submitLook={isDestructive ? "destructive" : "filled"}
          cancelPath={backPath}
          hasFile={hasFile}
        >
          {children}
        </Form>
      </Card>
    </Layout>
  );
}

type SecretPageProps = {
  title: Message;
  subject: string;
  text: Message;
  secret: string;
  backPath: string;
};

export function SecretPage({ title, subject, text, secret, backPath }: SecretPageProps): VNode {
  const { t } = usePage();
  return (
    <Layout title={t(title)} subtitle={subject} isNarrow>
      <Card>
        <p>{t(text)}</p>
        <code class="secret">{secret}</code>
        <p class="caption">{t(common.shownOnce)}</p>
        <div class="row">
          <LinkButton path={backPath} label={common.done} look="filled" />
        </div>
      </Card>
    </Layout>
  );
}
