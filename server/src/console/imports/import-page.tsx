import type { VNode } from "preact";

import type { EmployeeFields } from "../../employees/employees.schemas.js";
import type { ImportSummary } from "../../imports/imports.service.js";
import type { RecordRow } from "../../imports/record-file.js";
import { messages as directoryMessages } from "../directories/directories.messages.js";
import { summarizeFields } from "../directories/directory-pages.js";
import { messages as employeeMessages } from "../employees/employees.messages.js";
import { ActionButton, LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Banner, Card, Figure, Status } from "../ui/containers.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { getSectionPath } from "../ui/sections.js";
import { Table, type TableColumn, TitleCell } from "../ui/table.js";
import { messages } from "./imports.messages.js";

const EMPLOYEE_COLUMNS: TableColumn<EmployeeFields>[] = [
  {
    header: employeeMessages.fullName,
    render: ({ name, login }) => <TitleCell title={name} caption={login} />,
  },
  { header: employeeMessages.department, render: ({ department }) => department },
  { header: employeeMessages.position, render: ({ position }) => position },
  {
    header: common.status,
    render: ({ active }) =>
      active === undefined ? (
        "—"
      ) : (
        <Status
          tone={active ? "success" : "neutral"}
          label={active ? employeeMessages.active : employeeMessages.inactive}
        />
      ),
  },
];

const RECORD_COLUMNS: TableColumn<RecordRow>[] = [
  {
    header: directoryMessages.title,
    render: ({ title, id }) => <TitleCell title={title} caption={id} />,
  },
  { header: common.fields, render: ({ fields }) => summarizeFields(fields) },
];

function Preview({ preview, directoryName }: ImportSummary): VNode {
  const { t } = usePage();
  return (
    <>
      {preview.deactivatedCount > 0 && (
        <Banner tone="accent">
          {t(messages.deactivations, { count: preview.deactivatedCount })}
        </Banner>
      )}
      {preview.ignoredColumns.length > 0 && (
        <Banner tone="info">
          {t(messages.ignoredColumns, { columns: preview.ignoredColumns.join(", ") })}
        </Banner>
      )}
      <Card title={messages.firstRows} isFlush>
        {directoryName ? (
          <Table columns={RECORD_COLUMNS} rows={preview.records} />
        ) : (
          <Table columns={EMPLOYEE_COLUMNS} rows={preview.employees} />
        )}
      </Card>
    </>
  );
}

function Passwords({ id, hasPasswords }: ImportSummary): VNode {
  return (
    <Card title={messages.passwords}>
      <p>{usePage().t(hasPasswords ? messages.passwordsText : messages.passwordsGone)}</p>
      {hasPasswords && (
        <ActionButton
          path={`employees/import/${id}/passwords`}
          label={messages.download}
          look="filled"
        />
      )}
    </Card>
  );
}

export function ImportPage(summary: ImportSummary): VNode {
  const { t, path, language } = usePage();
  const { fileName, directoryName, appliedAt } = summary;
  const { rowCount, createdCount, updatedCount } = summary.preview;
  const sectionPath = getSectionPath(path);
  const actions = appliedAt ? (
    <LinkButton path={sectionPath} label={common.done} />
  ) : (
    <>
      <LinkButton path={sectionPath} label={common.cancel} />
      <ActionButton path={path} label={messages.apply} look="filled" />
    </>
  );
  return (
    <Layout
      title={t(directoryName ? messages.recordsTitle : messages.employeesTitle)}
      subtitle={[fileName, directoryName].filter(Boolean).join(" · ")}
      actions={actions}
    >
      {appliedAt && <Banner tone="success">{t(messages.applied)}</Banner>}
      <Card isFlush>
        <div class="figures">
          <Figure label={messages.total} value={rowCount.toLocaleString(language)} />
          <Figure label={messages.created} value={createdCount.toLocaleString(language)} />
          <Figure label={messages.updated} value={updatedCount.toLocaleString(language)} />
          <Figure
            label={messages.unchanged}
            value={(rowCount - createdCount - updatedCount).toLocaleString(language)}
          />
        </div>
      </Card>
      {!appliedAt && <Preview {...summary} />}
      {appliedAt && !directoryName && createdCount > 0 && <Passwords {...summary} />}
    </Layout>
  );
}
