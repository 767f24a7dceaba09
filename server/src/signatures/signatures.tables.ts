import { boolean, index, integer, pgTable, text } from "drizzle-orm/pg-core";

import { certificates } from "../certificates/certificates.tables.js";
import { idColumn, timestampColumn } from "../database/columns.js";
import { documents, documentVersions } from "../documents/documents.tables.js";
import { employees } from "../employees/employees.tables.js";

export const signatures = pgTable(
  "signatures",
  {
    id: idColumn().primaryKey(),
    documentId: idColumn()
      .notNull()
      .references(() => documents.id),
    versionId: idColumn()
      .notNull()
      .references(() => documentVersions.id),
    signerId: idColumn()
      .notNull()
      .references(() => employees.id),
    kind: text({ enum: ["approval", "endorsement"] }).notNull(),
    certThumbprint: idColumn()
      .notNull()
      .references(() => certificates.thumbprint),
    certOwner: text().notNull(),
    certIssuer: text().notNull(),
    certValidTo: timestampColumn().notNull(),
    signedAt: timestampColumn().notNull(),
    receivedAt: timestampColumn().notNull(),
    /** Null for an algorithm that the gateway cannot check. */
    valid: boolean(),
    fileHashSha256: text().notNull(),
    fileSizeBytes: integer().notNull(),
  },
  (table) => [index().on(table.documentId), index().on(table.fileHashSha256)],
);
