import { z } from "zod";

import { newRowIdSchema, outboxItemShape } from "../outbox/outbox-item.schemas.js";
import { dateTimeSchema, idSchema, sha256Schema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";
import { createTextSchema, createVerbatimTextSchema } from "../validation/text.schemas.js";

const MAX_CHANGE_COUNT = 1000;

export const fieldKeySchema = createVerbatimTextSchema(100).min(1);
// Verbatim, because the device computes fieldsHash over the values that it sent.
export const fieldValueSchema = createVerbatimTextSchema(LIMITS.fieldValueLength);

const reviewedDocumentSchema = z
  .object({ documentId: idSchema, versionIds: z.array(idSchema), fieldsHash: sha256Schema })
  .meta({ id: "ReviewedDocument" });
export type ReviewedDocument = z.infer<typeof reviewedDocumentSchema>;

export const reviewedDocumentsSchema = z.array(reviewedDocumentSchema).max(LIMITS.attachmentCount);

const newVersionSchema = z
  .object({
    fileName: createTextSchema(255).min(1),
    mime: createTextSchema(255).min(1),
    sizeBytes: z.int().min(0).max(LIMITS.fileSizeBytes),
    hashSha256: sha256Schema,
  })
  .meta({ id: "NewVersion" });
export type NewVersion = z.infer<typeof newVersionSchema>;

const fieldChangeSchema = z
  .object({ key: fieldKeySchema.nullable(), baseValue: fieldValueSchema, value: fieldValueSchema })
  .meta({ id: "FieldChange" });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const createDocumentRequestSchema = z
  .object({
    ...outboxItemShape,
    entityId: newRowIdSchema,
    entity: z.literal("document"),
    op: z.literal("create"),
    payload: z.object({
      typeId: idSchema,
      name: createTextSchema(LIMITS.documentNameLength).min(1),
      fields: z.record(fieldKeySchema, fieldValueSchema),
      versionId: newRowIdSchema,
      version: newVersionSchema,
    }),
  })
  .meta({ id: "CreateDocumentRequest" });
export type CreateDocumentRequest = z.infer<typeof createDocumentRequestSchema>;

export const editDocumentFieldsRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("document"),
    op: z.literal("update"),
    payload: z.object({ changes: z.array(fieldChangeSchema).max(MAX_CHANGE_COUNT) }),
  })
  .meta({ id: "EditDocumentFieldsRequest" });
export type EditDocumentFieldsRequest = z.infer<typeof editDocumentFieldsRequestSchema>;

export const deleteDocumentRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("document"),
    op: z.literal("delete"),
    payload: z.object({}),
  })
  .meta({ id: "DeleteDocumentRequest" });
export type DeleteDocumentRequest = z.infer<typeof deleteDocumentRequestSchema>;

export const createVersionRequestSchema = z
  .object({
    ...outboxItemShape,
    entityId: newRowIdSchema,
    entity: z.literal("documentVersion"),
    op: z.literal("create"),
    payload: z.object({
      documentId: idSchema,
      baseVersionId: idSchema,
      asExtraVersion: z.boolean(),
      version: newVersionSchema,
    }),
  })
  .meta({ id: "CreateVersionRequest" });
export type CreateVersionRequest = z.infer<typeof createVersionRequestSchema>;

export const markDocumentRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("documentMark"),
    op: z.literal("update"),
    payload: z.object({ favourite: z.boolean().nullable(), openedAt: dateTimeSchema.nullable() }),
  })
  .meta({ id: "MarkDocumentRequest" });
export type MarkDocumentRequest = z.infer<typeof markDocumentRequestSchema>;
