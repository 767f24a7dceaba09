import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";
import { createTextSchema } from "../validation/text.schemas.js";

const MAX_NAME_LENGTH = 255;
const MAX_FIELD_COUNT = 100;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

export const recordInputSchema = z.object({
  id: idSchema,
  directoryName: nameSchema,
  title: nameSchema,
  fields: z
    .record(nameSchema, createTextSchema(LIMITS.fieldValueLength))
    .refine(
      (fields) => Object.keys(fields).length <= MAX_FIELD_COUNT,
      `must not exceed ${MAX_FIELD_COUNT} fields`,
    )
    .default({}),
});

export const recordBatchSchema = z.object({
  records: z.array(recordInputSchema),
  deletedIds: z.array(idSchema).default([]),
});
export type RecordBatch = z.infer<typeof recordBatchSchema>;
