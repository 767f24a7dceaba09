import { z } from "zod";

import { storedFileSchema } from "../files/files.schemas.js";
import { signatureSchema } from "../signatures/signatures.schemas.js";
import { dateTimeSchema, idSchema, sha256Schema } from "../validation/common.schemas.js";

const documentTypeFieldSchema = z
  .object({
    key: z.string(),
    label: z.string(),
    kind: z.enum(["text", "number", "date", "record"]),
    directoryName: z.string().nullable(),
    isRequired: z.boolean(),
  })
  .meta({ id: "DocumentTypeField" });
export type DocumentTypeField = z.infer<typeof documentTypeFieldSchema>;

export const documentTypeSchema = z
  .object({ id: idSchema, name: z.string(), fields: z.array(documentTypeFieldSchema) })
  .meta({ id: "DocumentType" });

const documentVersionSchema = z
  .object({
    id: idSchema,
    documentId: idSchema,
    number: z.int(),
    fileName: z.string(),
    mime: z.string(),
    sizeBytes: z.int(),
    storageKey: z.string(),
    hashSha256: sha256Schema,
    authorId: idSchema,
    createdAt: dateTimeSchema,
    formalizedView: storedFileSchema.nullable(),
  })
  .meta({ id: "DocumentVersion" });
export type DocumentVersion = z.infer<typeof documentVersionSchema>;

export const documentStatusSchema = z
  .enum(["draft", "active", "obsolete"])
  .meta({ id: "DocumentStatus" });
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const documentSchema = z
  .object({
    id: idSchema,
    serverId: idSchema,
    typeId: idSchema,
    name: z.string(),
    regNumber: z.string().nullable(),
    authorId: idSchema,
    isFormalized: z.boolean(),
    fields: z.record(z.string(), z.string()),
    status: documentStatusSchema,
    deleted: z.boolean(),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
    favourite: z.boolean(),
    canEdit: z.boolean(),
    lastOpenedAt: dateTimeSchema.nullable(),
    versions: z.array(documentVersionSchema),
    signatures: z.array(signatureSchema),
  })
  .meta({ id: "Document" });
export type Document = z.infer<typeof documentSchema>;
