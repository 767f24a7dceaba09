import { z } from "zod";

import { dateTimeSchema, idSchema } from "../validation/common.schemas.js";

export const attachmentRefSchema = z
  .object({ kind: z.enum(["document", "record"]), refId: idSchema })
  .meta({ id: "AttachmentRef" });
export type AttachmentRef = z.infer<typeof attachmentRefSchema>;

export const taskKindSchema = z
  .enum(["simple", "approval", "review", "sign"])
  .meta({ id: "TaskKind" });
export type TaskKind = z.infer<typeof taskKindSchema>;

export const taskRoutingSchema = z.enum(["parallel", "sequential"]).meta({ id: "TaskRouting" });
export type TaskRouting = z.infer<typeof taskRoutingSchema>;

const taskStateSchema = z.enum(["inProgress", "completed", "aborted"]).meta({ id: "TaskState" });
export type TaskState = z.infer<typeof taskStateSchema>;

const assignmentStateSchema = z
  .enum(["new", "inProgress", "completed"])
  .meta({ id: "AssignmentState" });
export type AssignmentState = z.infer<typeof assignmentStateSchema>;

export const assignmentResultSchema = z
  .enum(["done", "approved", "rejected", "forwarded"])
  .meta({ id: "AssignmentResult" });
export type AssignmentResult = z.infer<typeof assignmentResultSchema>;

const taskSummarySchema = z
  .object({ id: idSchema, subject: z.string(), authorId: idSchema, state: taskStateSchema })
  .meta({ id: "TaskSummary" });
export type TaskSummary = z.infer<typeof taskSummarySchema>;

const progressShape = {
  performerId: idSchema,
  state: assignmentStateSchema,
  result: assignmentResultSchema.nullable(),
  resultComment: z.string().nullable(),
  forwardedToId: idSchema.nullable(),
  receivedAt: dateTimeSchema,
  completedAt: dateTimeSchema.nullable(),
};

const taskStepSchema = z
  .object({ assignmentId: idSchema, stepIndex: z.int(), ...progressShape })
  .meta({ id: "TaskStep" });
export type TaskStep = z.infer<typeof taskStepSchema>;

export const taskSchema = z
  .object({
    id: idSchema,
    serverId: idSchema,
    parentTaskId: idSchema.nullable(),
    subject: z.string(),
    body: z.string(),
    kind: taskKindSchema,
    routing: taskRoutingSchema,
    authorId: idSchema,
    performerIds: z.array(idSchema),
    deadline: dateTimeSchema.nullable(),
    attachmentRefs: z.array(attachmentRefSchema),
    state: taskStateSchema,
    steps: z.array(taskStepSchema),
    ancestors: z.array(taskSummarySchema),
    subtasks: z.array(taskSummarySchema),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .meta({ id: "Task" });
export type Task = z.infer<typeof taskSchema>;

export const assignmentSchema = z
  .object({
    id: idSchema,
    taskId: idSchema,
    kind: taskKindSchema,
    subject: z.string(),
    instruction: z.string(),
    deadline: dateTimeSchema.nullable(),
    isRead: z.boolean(),
    authorId: idSchema,
    authorName: z.string(),
    attachmentRefs: z.array(attachmentRefSchema),
    ...progressShape,
  })
  .meta({ id: "Assignment" });
export type Assignment = z.infer<typeof assignmentSchema>;
