import { z } from "zod";

import { dateTimeSchema, idSchema } from "../../validation/common.schemas.js";
import { LIMITS } from "../../validation/limits.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import { fieldKeySchema, fieldValueSchema } from "../document-requests.schemas.js";
import { documentStatusSchema } from "../documents.schemas.js";

function hasUniqueIds(rows: { id: string }[]): boolean {
  return new Set(rows.map(({ id }) => id)).size === rows.length;
}

const MAX_VERSION_COUNT = 1000;
const MAX_BATCH_SIZE = 50_000;

const importedVersionSchema = z.object({
  id: idSchema,
  uploadId: idSchema.optional().describe("The id used in PUT files/{id}; by default the version's"),
  fileName: createTextSchema(255).min(1),
  mime: createTextSchema(255).min(1),
  authorId: idSchema.optional(),
  createdAt: dateTimeSchema.optional(),
});

const importedDocumentSchema = z.object({
  id: idSchema,
  typeId: idSchema,
  name: createTextSchema(LIMITS.documentNameLength).min(1),
  regNumber: createTextSchema(100).min(1).nullish(),
  authorId: idSchema,
  fields: z
    .record(fieldKeySchema, fieldValueSchema)
    .default({})
    .describe("Merged into the stored fields; an empty value clears one"),
  status: documentStatusSchema.optional().describe("A new document is active by default"),
  isOrganisationWide: z.boolean().optional(),
  createdAt: dateTimeSchema.optional(),
  versions: z
    .array(importedVersionSchema)
    .max(MAX_VERSION_COUNT)
    .default([])
    .describe("Unknown ids are appended in order"),
});
export type ImportedDocument = z.infer<typeof importedDocumentSchema>;

export const documentBatchSchema = z.object({
  documents: z
    .array(importedDocumentSchema)
    .max(MAX_BATCH_SIZE)
    .refine(hasUniqueIds, "document ids must be unique")
    .refine(
      (documents) => hasUniqueIds(documents.flatMap(({ versions }) => versions)),
      "version ids must be unique",
    ),
});
export type DocumentBatch = z.infer<typeof documentBatchSchema>;
