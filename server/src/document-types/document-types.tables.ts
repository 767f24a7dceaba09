import { jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { idColumn } from "../database/columns.js";
import type { DocumentTypeField } from "../documents/documents.schemas.js";

export const documentTypes = pgTable("document_types", {
  id: idColumn().primaryKey(),
  name: text().notNull(),
  /** Starts the registration numbers that the gateway assigns; '' for none. */
  numberPrefix: text().notNull(),
  fields: jsonb().$type<DocumentTypeField[]>().notNull(),
});
export type DocumentTypeRow = typeof documentTypes.$inferSelect;
