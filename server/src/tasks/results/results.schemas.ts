import { z } from "zod";

import { dateTimeSchema, idSchema } from "../../validation/common.schemas.js";
import { assignmentResultSchema } from "../tasks.schemas.js";

const taskResultSchema = z.object({
  id: idSchema,
  event: z.enum([
    "taskStarted",
    "assignmentCompleted",
    "taskCompleted",
    "taskRejected",
    "taskAborted",
  ]),
  taskId: idSchema,
  occurredAt: dateTimeSchema,
  decision: z
    .object({
      assignmentId: idSchema,
      performerId: idSchema,
      result: assignmentResultSchema,
      comment: z.string().nullable(),
      forwardedToId: idSchema.nullable(),
    })
    .nullable(),
});
export type TaskResult = z.infer<typeof taskResultSchema>;

export const resultPageSchema = z.object({
  results: z.array(taskResultSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  isReset: z.boolean(),
});
export type ResultPage = z.infer<typeof resultPageSchema>;

export const resultQuerySchema = z.object({
  since: z
    .string()
    .regex(/^[\w-]+\.\d{1,15}$/, "must be a cursor of an earlier page")
    .optional(),
});
export type ResultQuery = z.infer<typeof resultQuerySchema>;
