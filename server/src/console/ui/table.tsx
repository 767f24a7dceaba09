import type { ComponentChildren, VNode } from "preact";

import type { Message } from "../../localization/message.js";
import { usePage } from "./page-context.js";

export type TableColumn<Row> = {
  header: Message;
  render: (row: Row) => ComponentChildren;
  kind?: "number" | "actions" | "compact";
};

/** In a narrow window each row becomes a block, in which `data-label` names the cells. */
export function Table<Row>({ columns, rows }: { columns: TableColumn<Row>[]; rows: Row[] }): VNode {
  const { t } = usePage();
  return (
    <table>
      <thead>
        <tr>
          {columns.map(({ header, kind }) => (
            <th key={header.en} scope="col" class={kind}>
              <span>{t(header)}</span>
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index}>
            {columns.map(({ header, kind, render }) => (
              <td key={header.en} class={kind} data-label={t(header)}>
                <div>{render(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function TitleCell({
  title,
  caption,
  path,
  query,
}: {
  title: string;
  caption?: string;
  path?: string;
  query?: Record<string, string>;
}): VNode {
  const { buildUrl } = usePage();
  return (
    <>
      {path ? (
        <a class="cell-title" href={buildUrl(path, query)}>
          {title}
        </a>
      ) : (
        <span class="cell-title">{title}</span>
      )}
      {caption && <p class="caption">{caption}</p>}
    </>
  );
}
