import { index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { idColumn, timestampColumn } from "../database/columns.js";

/** Recently stored files. The purge examines only these for orphans. */
export const pendingFiles = pgTable("pending_files", {
  hashSha256: idColumn().primaryKey(),
  storedAt: timestampColumn().notNull(),
});

/** A file that its uploader may turn into a document version. */
export const fileUploads = pgTable(
  "file_uploads",
  {
    uploaderId: text().notNull(),
    id: idColumn().notNull(),
    hashSha256: idColumn().notNull(),
    sizeBytes: integer().notNull(),
    viewHashSha256: idColumn(),
    viewSizeBytes: integer(),
    uploadedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.uploaderId, table.id] }), index().on(table.uploadedAt)],
);
export type FileUpload = typeof fileUploads.$inferSelect;
