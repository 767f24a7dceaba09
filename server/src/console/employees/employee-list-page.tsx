import type { VNode } from "preact";

import type { ImportSummary } from "../../imports/imports.service.js";
import type { RowPage } from "../http/paging.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Banner, EmptyState, Status } from "../ui/containers.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { PagedList } from "../ui/paged-list.js";
import { type TableColumn, TitleCell } from "../ui/table.js";
import type { EmployeeSummary } from "./employee-lookup.service.js";
import { messages } from "./employees.messages.js";

export function EmployeeStatus({
  active,
  hasSeat,
  hasPassword,
  hasOneTimePassword,
}: EmployeeSummary): VNode {
  if (!active) return <Status tone="neutral" label={messages.inactive} />;
  if (hasSeat) return <Status tone="info" label={messages.signedIn} />;
  if (hasPassword) return <Status tone="success" label={messages.active} />;
  return (
    <Status
      tone="accent"
      label={hasOneTimePassword ? messages.awaitsSignIn : messages.noPassword}
    />
  );
}

const COLUMNS: TableColumn<EmployeeSummary>[] = [
  {
    header: messages.fullName,
    render: ({ id, name, login }) => (
      <TitleCell title={name} caption={login} path={`employees/${id}/profile`} />
    ),
  },
  { header: messages.department, render: ({ department }) => department },
  { header: messages.position, render: ({ position }) => position },
  { header: common.status, render: (employee) => <EmployeeStatus {...employee} /> },
];

export function EmployeeListPage({
  list,
  pendingImports,
}: {
  list: RowPage<EmployeeSummary>;
  pendingImports: ImportSummary[];
}): VNode {
  const { t } = usePage();
  const importButton = <LinkButton path="employees/import" label={common.import} />;
  return (
    <Layout
      title={t(common.employees)}
      actions={
        <>
          {importButton}
          <LinkButton path="employees/new" label={messages.add} look="filled" />
        </>
      }
    >
      {pendingImports.map(({ id, fileName }) => (
        <Banner key={id} tone="accent">
          {t(messages.pendingPasswords, { file: fileName })}
          <LinkButton path={`employees/import/${id}`} label={messages.open} look="small" />
        </Banner>
      ))}
      <PagedList
        list={list}
        columns={COLUMNS}
        searchLabel={messages.search}
        emptyState={
          <EmptyState title={messages.emptyTitle} hint={messages.emptyHint}>
            {importButton}
          </EmptyState>
        }
      />
    </Layout>
  );
}
