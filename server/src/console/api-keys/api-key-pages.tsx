import type { VNode } from "preact";

import type { ApiKeySummary } from "../../api-keys/api-keys.service.js";
import { API_KEY_SCOPES } from "../../api-keys/api-keys.tables.js";
import type { FormState } from "../http/form-submission.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card, EmptyState, Status } from "../ui/containers.js";
import { FormPage } from "../ui/dialog-pages.js";
import { SelectField, TextField } from "../ui/fields.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { Table, type TableColumn, TitleCell } from "../ui/table.js";
import { Time } from "../ui/time.js";
import { messages } from "./api-keys.messages.js";

export function ApiKeyListPage({ keys }: { keys: ApiKeySummary[] }): VNode {
  const { t } = usePage();
  const columns: TableColumn<ApiKeySummary>[] = [
    {
      header: common.name,
      render: ({ name, scope }) => <TitleCell title={name} caption={t(messages[scope])} />,
    },
    {
      header: messages.created,
      render: ({ createdAt }) => <Time value={createdAt} precision="date" />,
    },
    { header: messages.lastUsed, render: ({ lastUsedAt }) => <Time value={lastUsedAt} /> },
    {
      header: common.status,
      render: ({ revokedAt }) =>
        revokedAt ? (
          <Status tone="neutral" label={common.revoked} />
        ) : (
          <Status tone="success" label={messages.active} />
        ),
    },
    {
      header: common.actions,
      kind: "actions",
      render: ({ id, revokedAt }) =>
        !revokedAt && (
          <LinkButton path={`api-keys/${id}/revoke`} label={common.revoke} look="small" />
        ),
    },
  ];
  return (
    <Layout
      title={t(common.apiKeys)}
      subtitle={t(messages.subtitle)}
      actions={<LinkButton path="api-keys/new" label={messages.create} look="filled" />}
    >
      <Card isFlush>
        {keys.length === 0 ? (
          <EmptyState title={messages.emptyTitle} hint={messages.emptyHint} />
        ) : (
          <Table columns={columns} rows={keys} />
        )}
      </Card>
    </Layout>
  );
}

export function NewApiKeyPage({ form }: { form?: FormState }): VNode {
  const { t } = usePage();
  return (
    <FormPage title={messages.newKey} submitLabel={messages.create} backPath="api-keys" form={form}>
      <TextField name="name" label={common.name} hint={messages.nameHint} />
      <SelectField
        name="scope"
        label={messages.scope}
        choices={API_KEY_SCOPES.map((value) => ({ value, label: t(messages[value]) }))}
      />
    </FormPage>
  );
}
