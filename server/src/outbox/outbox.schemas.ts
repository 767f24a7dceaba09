import { z } from "zod";

import {
  createDocumentRequestSchema,
  createVersionRequestSchema,
  deleteDocumentRequestSchema,
  editDocumentFieldsRequestSchema,
  markDocumentRequestSchema,
} from "../documents/document-requests.schemas.js";
import { readNotificationRequestSchema } from "../notifications/notifications.schemas.js";
import { createSignatureRequestSchema } from "../signatures/signatures.schemas.js";
import {
  abortTaskRequestSchema,
  completeAssignmentRequestSchema,
  createTaskRequestSchema,
  readAssignmentRequestSchema,
} from "../tasks/task-requests.schemas.js";

export const outboxRequestSchema = z
  .discriminatedUnion("entity", [
    z.discriminatedUnion("op", [completeAssignmentRequestSchema, readAssignmentRequestSchema]),
    z.discriminatedUnion("op", [createTaskRequestSchema, abortTaskRequestSchema]),
    z.discriminatedUnion("op", [
      createDocumentRequestSchema,
      editDocumentFieldsRequestSchema,
      deleteDocumentRequestSchema,
    ]),
    createVersionRequestSchema,
    markDocumentRequestSchema,
    readNotificationRequestSchema,
    createSignatureRequestSchema,
  ])
  .meta({ id: "OutboxRequest" });
export type OutboxRequest = z.infer<typeof outboxRequestSchema>;
