import type { VNode } from "preact";

import type { Message } from "../../localization/message.js";
import { createFormState } from "../http/form-submission.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card } from "../ui/containers.js";
import { type Choice, DateField, SelectField, TextField } from "../ui/fields.js";
import { FormContext } from "../ui/form.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { NoMatches } from "../ui/paged-list.js";
import { Table, TitleCell } from "../ui/table.js";
import { Time } from "../ui/time.js";
import type { AuditEntry, AuditFilter } from "./audit-log.service.js";
import { actionLabels, actorLabels, getEventLabel, messages } from "./audit.messages.js";

function Filters({ filter }: { filter: AuditFilter }): VNode {
  const { t, buildUrl } = usePage();
  const listChoices = (labels: Record<string, Message>): Choice[] => [
    { value: "", label: t(messages.any) },
    ...Object.entries(labels).map(([value, label]) => ({ value, label: t(label) })),
  ];
  return (
    <form class="field-row" action={buildUrl("audit")} aria-label={t(messages.filters)}>
      <FormContext.Provider value={createFormState(filter)}>
        <DateField name="from" label={messages.from} />
        <DateField name="to" label={messages.to} />
        <SelectField name="action" label={messages.action} choices={listChoices(actionLabels)} />
        <SelectField
          name="actorType"
          label={messages.actorType}
          choices={listChoices(actorLabels)}
        />
        <TextField name="login" label={common.login} />
      </FormContext.Provider>
      <button class="button filled">{t(messages.apply)}</button>
    </form>
  );
}

function Subject({ targetName, details }: AuditEntry): VNode {
  const { t } = usePage();
  const lines = Object.entries(details)
    .filter(([, value]) => value !== null)
    .map(
      ([name, value]) => `${name}: ${typeof value === "string" ? value : JSON.stringify(value)}`,
    );
  return (
    <>
      {targetName}
      {lines.length > 0 && (
        <details class="caption">
          <summary>{t(messages.details)}</summary>
          {lines.map((line) => (
            <p key={line}>{line}</p>
          ))}
        </details>
      )}
    </>
  );
}

export function AuditPage({
  filter,
  entries,
  hasOlder,
}: {
  filter: AuditFilter;
  entries: AuditEntry[];
  hasOlder: boolean;
}): VNode {
  const { t, query } = usePage();
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return (
    <Layout
      title={t(common.auditLog)}
      subtitle={t(messages.timeZone, { zone })}
      actions={<LinkButton path="audit/export" query={filter} label={messages.export} />}
    >
      <Filters filter={filter} />
      <Card isFlush>
        {entries.length === 0 ? (
          <NoMatches />
        ) : (
          <Table
            rows={entries}
            columns={[
              {
                header: messages.action,
                render: (entry) => <TitleCell title={t(getEventLabel(entry))} />,
              },
              {
                header: messages.actor,
                render: ({ actorName, actorType }) => (
                  <>
                    {actorName}
                    <p class={actorName ? "caption" : undefined}>{t(actorLabels[actorType])}</p>
                  </>
                ),
              },
              { header: messages.target, render: (entry) => <Subject {...entry} /> },
              {
                header: messages.time,
                render: ({ occurredAt }) => <Time value={occurredAt} precision="second" />,
              },
            ]}
          />
        )}
        {(hasOlder || query.before) && (
          <nav class="pager" aria-label={t(common.pages)}>
            {query.before && (
              <LinkButton path="audit" query={filter} label={messages.newest} look="small" />
            )}
            {hasOlder && (
              <LinkButton
                path="audit"
                query={{ ...filter, before: String(entries.at(-1)?.id) }}
                label={messages.older}
                look="small"
              />
            )}
          </nav>
        )}
      </Card>
    </Layout>
  );
}
