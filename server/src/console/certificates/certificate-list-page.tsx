import type { VNode } from "preact";

import type { AuthoritySummary } from "../../certificates/authorities.service.js";
import type { RowPage } from "../http/paging.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card, EmptyState, Status } from "../ui/containers.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { PagedList } from "../ui/paged-list.js";
import { Table, TitleCell } from "../ui/table.js";
import { Time } from "../ui/time.js";
import type { CertificateSummary } from "./certificate-lookup.service.js";
import { messages } from "./certificates.messages.js";

export function shortenThumbprint(thumbprint: string): string {
  return `${thumbprint.slice(0, 16)}…`;
}

function CertificateStatus({ revokedAt, validFrom, validTo }: CertificateSummary): VNode {
  const { now } = usePage();
  if (revokedAt) return <Status tone="neutral" label={common.revoked} />;
  if (validTo < now) return <Status tone="danger" label={messages.expired} />;
  return validFrom > now ? (
    <Status tone="accent" label={messages.notYetValid} />
  ) : (
    <Status tone="success" label={messages.valid} />
  );
}

function AuthorityStatus({ validTo, isIssuing }: { validTo: Date; isIssuing: boolean }): VNode {
  const { now } = usePage();
  if (validTo < now) return <Status tone="danger" label={messages.expired} />;
  return isIssuing ? (
    <Status tone="success" label={messages.issuing} />
  ) : (
    <Status tone="info" label={messages.trusted} />
  );
}

function AuthoritiesCard({ authorities }: { authorities: AuthoritySummary[] }): VNode {
  const { t } = usePage();
  const issuingAuthority = authorities.find(({ hasKey }) => hasKey);
  const actions = (
    <>
      <LinkButton path="certificates/authorities/import" label={common.import} look="small" />
      <LinkButton path="certificates/authorities/new" label={messages.create} look="small" />
    </>
  );
  return (
    <Card title={messages.authorities} actions={actions} isFlush={authorities.length > 0}>
      {authorities.length === 0 ? (
        <p class="secondary">{t(messages.noAuthority)}</p>
      ) : (
        <Table
          rows={authorities}
          columns={[
            {
              header: common.name,
              render: ({ owner, thumbprint }) => (
                <TitleCell title={owner} caption={shortenThumbprint(thumbprint)} />
              ),
            },
            {
              header: messages.validTo,
              render: ({ validTo }) => <Time value={validTo} precision="date" />,
            },
            {
              header: common.status,
              render: (authority) => (
                <AuthorityStatus
                  validTo={authority.validTo}
                  isIssuing={authority === issuingAuthority}
                />
              ),
            },
            {
              header: common.actions,
              kind: "actions",
              render: ({ thumbprint }) => (
                <LinkButton
                  path={`certificates/authorities/${thumbprint}/pem`}
                  label={messages.download}
                  look="small"
                />
              ),
            },
          ]}
        />
      )}
    </Card>
  );
}

export function CertificateListPage({
  authorities,
  list,
}: {
  authorities: AuthoritySummary[];
  list: RowPage<CertificateSummary>;
}): VNode {
  const { t } = usePage();
  const actions = authorities.length > 0 && (
    <>
      <LinkButton path="certificates/import" label={common.import} />
      <LinkButton path="certificates/issue" label={messages.issue} look="filled" />
    </>
  );
  return (
    <Layout title={t(common.certificates)} actions={actions}>
      <AuthoritiesCard authorities={authorities} />
      <PagedList
        list={list}
        searchLabel={messages.search}
        emptyState={<EmptyState title={messages.emptyTitle} hint={messages.emptyHint} />}
        columns={[
          {
            header: common.owner,
            render: ({ owner, thumbprint, employeeId }) => (
              <TitleCell
                title={owner}
                caption={shortenThumbprint(thumbprint)}
                path={`employees/${employeeId}/profile`}
              />
            ),
          },
          { header: messages.issuer, render: ({ issuer }) => issuer },
          {
            header: messages.key,
            kind: "compact",
            render: ({ location }) => t(messages[location]),
          },
          {
            header: messages.validTo,
            render: ({ validTo }) => <Time value={validTo} precision="date" />,
          },
          {
            header: common.status,
            render: (certificate) => <CertificateStatus {...certificate} />,
          },
          {
            header: common.actions,
            kind: "actions",
            render: ({ thumbprint, revokedAt }) =>
              !revokedAt && (
                <LinkButton
                  path={`certificates/${thumbprint}/revoke`}
                  label={common.revoke}
                  look="small"
                />
              ),
          },
        ]}
      />
    </Layout>
  );
}
