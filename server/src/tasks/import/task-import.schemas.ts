import { z } from "zod";

import { dateTimeSchema, idSchema } from "../../validation/common.schemas.js";
import { LIMITS } from "../../validation/limits.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import { createTaskRequestSchema } from "../task-requests.schemas.js";
import { assignmentResultSchema } from "../tasks.schemas.js";

const MAX_RESULT_COUNT = 1000;
/** Each performer becomes an assignment, a notification and feed rows in one transaction. */
const MAX_BATCH_PERFORMER_COUNT = 50_000;

const { shape } = createTaskRequestSchema.shape.payload;

const importedResultSchema = z.object({
  performerId: idSchema,
  result: assignmentResultSchema,
  comment: createTextSchema(LIMITS.commentLength).nullable().default(null),
  forwardedToId: idSchema.nullable().default(null),
  completedAt: dateTimeSchema,
});

const importedTaskSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  subject: shape.subject,
  performerIds: shape.performerIds,
  body: shape.body.default(""),
  kind: z.enum(shape.kind.options).default("simple"),
  routing: z.enum(shape.routing.options).default("parallel"),
  deadline: shape.deadline.default(null),
  parentTaskId: shape.parentTaskId.default(null),
  attachmentRefs: shape.attachmentRefs.default([]),
  createdAt: dateTimeSchema.optional(),
  results: z.array(importedResultSchema).max(MAX_RESULT_COUNT).default([]),
  readByIds: z.array(idSchema).max(MAX_RESULT_COUNT).default([]),
});
export type ImportedTask = z.infer<typeof importedTaskSchema>;

export const taskBatchSchema = z.object({
  tasks: z
    .array(importedTaskSchema)
    .max(MAX_BATCH_PERFORMER_COUNT)
    .refine(
      (tasks) =>
        tasks.flatMap(({ performerIds }) => performerIds).length <= MAX_BATCH_PERFORMER_COUNT,
      `performerIds must not exceed ${MAX_BATCH_PERFORMER_COUNT} in one batch`,
    ),
});
export type TaskBatch = z.infer<typeof taskBatchSchema>;
