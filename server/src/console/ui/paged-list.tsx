import type { VNode } from "preact";

import type { Message } from "../../localization/message.js";
import { PAGE_SIZE, readListRequest, type RowPage } from "../http/paging.js";
import { LinkButton } from "./buttons.js";
import { common } from "./common.messages.js";
import { Card, EmptyState } from "./containers.js";
import { usePage } from "./page-context.js";
import { Table, type TableColumn } from "./table.js";

function Pager({ rows, totalCount }: RowPage<unknown>): VNode {
  const page = usePage();
  const { offset, query } = readListRequest(page);
  const last = offset + rows.length;
  const buildQuery = (step: number): Record<string, string | undefined> => ({
    directory: page.query.directory,
    query,
    page: String(offset / PAGE_SIZE + 1 + step),
  });
  return (
    <nav class="pager" aria-label={page.t(common.pages)}>
      <span class="secondary">
        {page.t(common.range, { first: offset + 1, last, total: totalCount })}
      </span>
      {offset > 0 && (
        <LinkButton path={page.path} query={buildQuery(-1)} label={common.previous} look="small" />
      )}
      {last < totalCount && (
        <LinkButton path={page.path} query={buildQuery(1)} label={common.next} look="small" />
      )}
    </nav>
  );
}

export function NoMatches(): VNode {
  const { path, query } = usePage();
  return (
    <EmptyState title={common.noMatches} hint={common.noMatchesHint}>
      <LinkButton path={path} query={{ directory: query.directory }} label={common.showAll} />
    </EmptyState>
  );
}

type Props<Row> = {
  list: RowPage<Row>;
  columns: TableColumn<Row>[];
  searchLabel: Message;
  emptyState: VNode;
};

export function PagedList<Row>({ list, columns, searchLabel, emptyState }: Props<Row>): VNode {
  const { t, buildUrl, path, query } = usePage();
  if (list.totalCount === 0 && !query.query) return <Card isFlush>{emptyState}</Card>;
  return (
    <>
      <form class="search" role="search" action={buildUrl(path)}>
        {query.directory && <input type="hidden" name="directory" value={query.directory} />}
        <input
          type="search"
          name="query"
          value={query.query}
          aria-label={t(searchLabel)}
          placeholder={t(searchLabel)}
        />
        <button class="button">{t(common.search)}</button>
      </form>
      <Card isFlush>
        {list.rows.length === 0 ? (
          <NoMatches />
        ) : (
          <>
            <Table columns={columns} rows={list.rows} />
            <Pager {...list} />
          </>
        )}
      </Card>
    </>
  );
}
