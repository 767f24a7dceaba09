import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
} from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";
import { documentTypes } from "../document-types/document-types.tables.js";
import { employees } from "../employees/employees.tables.js";
import { SHORT_SUBSTRINGS } from "../search/short-substrings.js";
import type { DocumentStatus } from "./documents.schemas.js";

export const documents = pgTable(
  "documents",
  {
    id: idColumn().primaryKey(),
    typeId: idColumn()
      .notNull()
      .references(() => documentTypes.id),
    name: text().notNull(),
    regNumber: text(),
    authorId: idColumn()
      .notNull()
      .references(() => employees.id),
    isFormalized: boolean().notNull(),
    isOrganisationWide: boolean().notNull(),
    status: text().$type<DocumentStatus>().notNull(),
    deleted: boolean().notNull(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
    /** The normalised name and author's name. */
    searchText: text().notNull(),
    /** The normalised registration number; '' for none. */
    searchNumber: text().notNull(),
    fields: jsonb().$type<Record<string, string>>().notNull(),
  },
  (table) => [
    index().on(table.authorId),
    index().on(table.searchNumber),
    // Search reaches all other documents through the reader's subscriptions.
    index("documents_shared_recency_index")
      .on(table.updatedAt)
      .where(sql`is_organisation_wide and not deleted`),
    index("documents_shared_substring_index")
      .using("gin", SHORT_SUBSTRINGS)
      .where(sql`is_organisation_wide`),
  ],
);
export type DocumentRow = typeof documents.$inferSelect;

export const documentVersions = pgTable(
  "document_versions",
  {
    id: idColumn().primaryKey(),
    documentId: idColumn()
      .notNull()
      .references(() => documents.id),
    number: integer().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    hashSha256: idColumn().notNull(),
    sizeBytes: integer().notNull(),
    viewHashSha256: idColumn(),
    viewSizeBytes: integer(),
    authorId: idColumn()
      .notNull()
      .references(() => employees.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.documentId, table.number),
    index().on(table.hashSha256),
    index()
      .on(table.viewHashSha256)
      .where(sql`view_hash_sha256 is not null`),
  ],
);
export type DocumentVersionRow = typeof documentVersions.$inferSelect;

/** Who receives a document in their feed. Every author and task participant has a row. */
export const documentSubscriptions = pgTable(
  "document_subscriptions",
  {
    documentId: idColumn()
      .notNull()
      .references(() => documents.id),
    employeeId: idColumn().notNull(),
    favourite: boolean().notNull().default(false),
    lastOpenedAt: timestampColumn(),
    /** The right to edit through an open assignment. */
    isEditor: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.employeeId] }),
    index().on(table.employeeId, table.documentId),
  ],
);

/** The last registration number of each series, such as "Д-2027/". */
export const registrationCounters = pgTable("registration_counters", {
  series: text().primaryKey(),
  lastNumber: integer().notNull(),
});
