import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";
import { createTextSchema } from "../validation/text.schemas.js";

const MAX_RECIPIENT_COUNT = 100_000;

const noticeSchema = z.object({
  id: idSchema,
  employeeIds: z.array(idSchema).min(1).max(MAX_RECIPIENT_COUNT),
  title: createTextSchema(LIMITS.taskSubjectLength).min(1),
  body: createTextSchema(LIMITS.commentLength).nullish(),
});

export const noticeBatchSchema = z.object({
  notices: z
    .array(noticeSchema)
    .max(MAX_RECIPIENT_COUNT)
    .refine(
      (notices) => notices.flatMap(({ employeeIds }) => employeeIds).length <= MAX_RECIPIENT_COUNT,
      `employeeIds must not exceed ${MAX_RECIPIENT_COUNT} in one batch`,
    ),
});
export type NoticeBatch = z.infer<typeof noticeBatchSchema>;
