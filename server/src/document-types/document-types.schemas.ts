import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";
import { createTextSchema } from "../validation/text.schemas.js";

export const MAX_FIELD_COUNT = 100;
const MAX_BATCH_SIZE = 1000;

export const fieldDefinitionSchema = z
  .object({
    key: createTextSchema(100)
      .min(1)
      .refine((key) => !(key in Object.prototype), "must not be a reserved name"),
    label: createTextSchema(200).min(1),
    kind: z.enum(["text", "number", "date", "record"]),
    directoryName: createTextSchema(200).min(1).nullable().default(null),
    isRequired: z.boolean().default(false),
  })
  .refine(({ kind, directoryName }) => (kind === "record") === (directoryName !== null), {
    path: ["directoryName"],
    message: 'must be set for kind "record" and for no other kind',
  });

export const documentTypeInputSchema = z.object({
  id: idSchema,
  name: createTextSchema(200).min(1),
  numberPrefix: createTextSchema(20).default(""),
  fields: z
    .array(fieldDefinitionSchema)
    .max(MAX_FIELD_COUNT)
    .refine(
      (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
      "keys must be unique",
    )
    .default([]),
});
export type DocumentTypeInput = z.infer<typeof documentTypeInputSchema>;

export const documentTypeBatchSchema = z.object({
  documentTypes: z
    .array(documentTypeInputSchema)
    .max(MAX_BATCH_SIZE)
    .refine(
      (types) => new Set(types.map(({ id }) => id)).size === types.length,
      "ids must be unique",
    ),
});
export type DocumentTypeBatch = z.infer<typeof documentTypeBatchSchema>;
