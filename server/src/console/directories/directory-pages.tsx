import type { VNode } from "preact";

import type { DirectoryRecord } from "../../directories/directories.schemas.js";
import type { RowPage } from "../http/paging.js";
import { LinkButton } from "../ui/buttons.js";
import { common } from "../ui/common.messages.js";
import { Card, EmptyState } from "../ui/containers.js";
import { Layout } from "../ui/layout.js";
import { usePage } from "../ui/page-context.js";
import { PagedList } from "../ui/paged-list.js";
import { Table, type TableColumn, TitleCell } from "../ui/table.js";
import { messages } from "./directories.messages.js";

const MAX_SUMMARY_LENGTH = 160;

export function summarizeFields(fields: Record<string, string>): string {
  const text = Object.entries(fields)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}: ${value}`)
    .join(" · ");
  return text.length > MAX_SUMMARY_LENGTH ? `${text.slice(0, MAX_SUMMARY_LENGTH)}…` : text;
}

const RECORD_COLUMNS: TableColumn<DirectoryRecord>[] = [
  {
    header: messages.title,
    render: ({ id, title }) => <TitleCell title={title} path={`directories/records/${id}`} />,
  },
  {
    header: common.fields,
    render: ({ fields }) => <span class="secondary">{summarizeFields(fields)}</span>,
  },
];

function Actions({ directory }: { directory?: string }): VNode {
  return (
    <>
      <LinkButton path="directories/import" query={{ directory }} label={common.import} />
      <LinkButton path="directories/new" query={{ directory }} label={messages.add} look="filled" />
    </>
  );
}

function NoRecords({ directory }: { directory?: string }): VNode {
  return (
    <EmptyState title={messages.emptyTitle} hint={messages.emptyHint}>
      <LinkButton path="directories/import" query={{ directory }} label={common.import} />
    </EmptyState>
  );
}

export function DirectoryListPage({
  directories,
}: {
  directories: { directoryName: string; recordCount: number }[];
}): VNode {
  const { t, language } = usePage();
  return (
    <Layout title={t(common.directories)} subtitle={t(messages.subtitle)} actions={<Actions />}>
      <Card isFlush>
        {directories.length === 0 ? (
          <NoRecords />
        ) : (
          <Table
            rows={directories}
            columns={[
              {
                header: messages.directory,
                render: ({ directoryName }) => (
                  <TitleCell
                    title={directoryName}
                    path="directories"
                    query={{ directory: directoryName }}
                  />
                ),
              },
              {
                header: messages.recordCount,
                kind: "number",
                render: ({ recordCount }) => recordCount.toLocaleString(language),
              },
            ]}
          />
        )}
      </Card>
    </Layout>
  );
}

export function RecordListPage({
  directory,
  list,
}: {
  directory: string;
  list: RowPage<DirectoryRecord>;
}): VNode {
  return (
    <Layout title={directory} backPath="directories" actions={<Actions directory={directory} />}>
      <PagedList
        list={list}
        columns={RECORD_COLUMNS}
        searchLabel={messages.search}
        emptyState={<NoRecords directory={directory} />}
      />
    </Layout>
  );
}
