import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";
import { createTextSchema } from "../validation/text.schemas.js";

const MAX_NAME_LENGTH = 255;
export const MAX_FIELD_COUNT = 100;
const MAX_BATCH_SIZE = 200_000;

export const recordNameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const recordValueSchema = createTextSchema(LIMITS.fieldValueLength);

export const recordInputSchema = z.object({
  id: idSchema,
  directoryName: recordNameSchema,
  title: recordNameSchema,
  fields: z
    .record(recordNameSchema, recordValueSchema)
    .refine(
      (fields) => Object.keys(fields).length <= MAX_FIELD_COUNT,
      `must not exceed ${MAX_FIELD_COUNT} fields`,
    )
    .default({}),
});

export const recordBatchSchema = z.object({
  records: z.array(recordInputSchema).max(MAX_BATCH_SIZE),
  deletedIds: z.array(idSchema).max(MAX_BATCH_SIZE).default([]),
});
export type RecordBatch = z.infer<typeof recordBatchSchema>;
