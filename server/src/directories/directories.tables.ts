import { index, json, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn } from "../database/columns.js";

export const directoryRecords = pgTable(
  "directory_records",
  {
    id: idColumn().primaryKey(),
    directoryName: text().notNull(),
    title: text().notNull(),
    /** json, because jsonb would reorder the keys that the record card shows. */
    fields: json().$type<Record<string, string>>().notNull(),
    searchText: text().notNull(),
  },
  (table) => [index().on(table.directoryName, table.title, table.id)],
);
