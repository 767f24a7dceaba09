import type { VNode } from "preact";

import { bindValues } from "../../localization/message.js";
import type { FormState } from "../http/form-submission.js";
import { common } from "../ui/common.messages.js";
import { Banner } from "../ui/containers.js";
import { FormPage, SecretPage } from "../ui/dialog-pages.js";
import { type Choice, TextField } from "../ui/fields.js";
import { usePage } from "../ui/page-context.js";
import type { EmployeeSummary } from "./employee-lookup.service.js";
import { messages } from "./employees.messages.js";

export function ProfileFields(): VNode {
  return (
    <>
      <TextField name="name" label={messages.fullName} />
      <TextField name="login" label={common.login} />
      <TextField name="department" label={messages.department} />
      <TextField name="position" label={messages.position} />
    </>
  );
}

export function NewEmployeePage({ form }: { form?: FormState }): VNode {
  return (
    <FormPage
      title={messages.newEmployee}
      submitLabel={messages.add}
      backPath="employees"
      form={form}
    >
      <ProfileFields />
    </FormPage>
  );
}

export function OneTimePasswordPage({
  id,
  name,
  login,
  oneTimePassword,
}: Record<"id" | "name" | "login" | "oneTimePassword", string>): VNode {
  return (
    <SecretPage
      title={messages.oneTimePassword}
      subject={`${name} · ${login}`}
      text={messages.oneTimePasswordHint}
      secret={oneTimePassword}
      backPath={`employees/${id}/profile`}
    />
  );
}

export type Handover = {
  employee: EmployeeSummary;
  waitingTaskCount: number;
  suggestions: Choice[];
  form?: FormState;
};

export function DeactivationPage({
  employee,
  waitingTaskCount,
  suggestions,
  form,
}: Handover): VNode {
  const { t } = usePage();
  return (
    <FormPage
      title={messages.deactivateTitle}
      subject={employee.name}
      text={messages.deactivateText}
      submitLabel={messages.deactivate}
      backPath={`employees/${employee.id}/profile`}
      form={form}
      isDestructive
    >
      {waitingTaskCount > 0 && (
        <>
          <Banner tone="accent">{t(messages.waitingTasks, { count: waitingTaskCount })}</Banner>
          <TextField
            name="login"
            label={messages.successor}
            hint={messages.optionalSuccessorHint}
            suggestions={suggestions}
          />
        </>
      )}
    </FormPage>
  );
}

export function ReassignmentPage({
  employee,
  waitingTaskCount,
  suggestions,
  form,
}: Handover): VNode {
  return (
    <FormPage
      title={messages.reassignTitle}
      subject={employee.name}
      text={bindValues(messages.waitingTasks, { count: waitingTaskCount })}
      submitLabel={messages.reassign}
      backPath={`employees/${employee.id}/profile`}
      form={form}
    >
      <TextField
        name="login"
        label={messages.successor}
        hint={messages.successorHint}
        suggestions={suggestions}
      />
    </FormPage>
  );
}
