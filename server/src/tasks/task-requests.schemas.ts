import { z } from "zod";

import { reviewedDocumentsSchema } from "../documents/document-requests.schemas.js";
import { newRowIdSchema, outboxItemShape } from "../outbox/outbox-item.schemas.js";
import { dateTimeSchema, idSchema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";
import { createTextSchema } from "../validation/text.schemas.js";
import {
  assignmentResultSchema,
  attachmentRefSchema,
  taskKindSchema,
  taskRoutingSchema,
} from "./tasks.schemas.js";

export const completeAssignmentRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("assignment"),
    op: z.literal("complete"),
    payload: z.object({
      result: assignmentResultSchema,
      comment: createTextSchema(LIMITS.commentLength).nullable(),
      forwardedToId: idSchema.nullable(),
      reviewedDocuments: reviewedDocumentsSchema,
    }),
  })
  .meta({ id: "CompleteAssignmentRequest" });
export type CompleteAssignmentRequest = z.infer<typeof completeAssignmentRequestSchema>;

export const readAssignmentRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("assignment"),
    op: z.literal("update"),
    payload: z.object({ isRead: z.literal(true) }),
  })
  .meta({ id: "ReadAssignmentRequest" });

export const createTaskRequestSchema = z
  .object({
    ...outboxItemShape,
    entityId: newRowIdSchema,
    entity: z.literal("task"),
    op: z.literal("create"),
    payload: z.object({
      parentTaskId: idSchema.nullable(),
      subject: createTextSchema(LIMITS.taskSubjectLength).min(1),
      body: createTextSchema(LIMITS.taskBodyLength),
      kind: taskKindSchema,
      routing: taskRoutingSchema,
      performerIds: z.array(idSchema).min(1).max(LIMITS.performerCount),
      deadline: dateTimeSchema.nullable(),
      attachmentRefs: z.array(attachmentRefSchema).max(LIMITS.attachmentCount),
    }),
  })
  .meta({ id: "CreateTaskRequest" });
export type CreateTaskRequest = z.infer<typeof createTaskRequestSchema>;

export const abortTaskRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("task"),
    op: z.literal("update"),
    payload: z.object({ state: z.literal("aborted") }),
  })
  .meta({ id: "AbortTaskRequest" });
