import type { VNode } from "preact";

import type { DeviceSummary } from "../../devices/device-queries.js";
import { bindValues } from "../../localization/message.js";
import { DEVICE_COLUMNS } from "../devices/device-pages.js";
import { createFormState, type FormState } from "../http/form-submission.js";
import { ActionButton, LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card, SettingRow } from "../ui/containers.js";
import { Form } from "../ui/form.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { Table } from "../ui/table.js";
import { ProfileFields } from "./employee-form-pages.js";
import { EmployeeStatus } from "./employee-list-page.js";
import type { EmployeeSummary } from "./employee-lookup.service.js";
import { messages } from "./employees.messages.js";

type Props = {
  employee: EmployeeSummary;
  waitingTaskCount: number;
  devices: DeviceSummary[];
  form?: FormState;
};

function AccessCard({ employee, waitingTaskCount }: Props): VNode {
  const { t } = usePage();
  const path = `employees/${employee.id}`;
  return (
    <Card title={messages.access} isFlush>
      {employee.active && (
        <>
          <SettingRow label={messages.password} hint={messages.passwordHint}>
            <LinkButton path={`${path}/reset-password`} label={messages.reset} look="small" />
          </SettingRow>
          <SettingRow label={messages.seat} hint={messages.seatHint}>
            {employee.hasSeat ? (
              <LinkButton path={`${path}/release-seat`} label={messages.release} look="small" />
            ) : (
              <span class="secondary">{t(messages.notTaken)}</span>
            )}
          </SettingRow>
          <SettingRow
            label={messages.openWork}
            hint={bindValues(messages.waitingTasks, { count: waitingTaskCount })}
          >
            {waitingTaskCount > 0 && (
              <LinkButton path={`${path}/reassign`} label={messages.reassign} look="small" />
            )}
          </SettingRow>
          <SettingRow label={messages.serverCertificate} hint={messages.serverCertificateHint}>
            <LinkButton
              path="certificates/issue"
              query={{ login: employee.login }}
              label={messages.issue}
              look="small"
            />
          </SettingRow>
        </>
      )}
      <SettingRow label={messages.account} hint={messages.accountHint}>
        {employee.active ? (
          <LinkButton path={`${path}/deactivate`} label={messages.deactivate} look="danger small" />
        ) : (
          <ActionButton path={`${path}/activate`} label={messages.activate} look="small" />
        )}
      </SettingRow>
    </Card>
  );
}

export function EmployeePage(props: Props): VNode {
  const { employee, devices, form } = props;
  const { name, login, department, position } = employee;
  return (
    <Layout
      title={name}
      subtitle={<EmployeeStatus {...employee} />}
      backPath="employees"
      actions={<LinkButton path="audit" query={{ login }} label={common.auditLog} />}
    >
      <div class="columns">
        <Card title={messages.profile}>
          <Form
            state={form ?? createFormState({ name, login, department, position })}
            submitLabel={common.save}
          >
            <ProfileFields />
          </Form>
        </Card>
        <AccessCard {...props} />
      </div>
      {devices.length > 0 && (
        <Card title={common.devices} isFlush>
          <Table columns={DEVICE_COLUMNS} rows={devices} />
        </Card>
      )}
    </Layout>
  );
}
