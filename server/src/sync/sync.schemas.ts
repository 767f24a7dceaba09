import { z } from "zod";

import { certificateSchema } from "../certificates/certificates.schemas.js";
import { deviceStatusSchema } from "../devices/devices.schemas.js";
import { directoryRecordSchema } from "../directories/directories.schemas.js";
import { documentSchema, documentTypeSchema } from "../documents/documents.schemas.js";
import { employeeSchema } from "../employees/employees.schemas.js";
import { notificationSchema } from "../notifications/notifications.schemas.js";
import { assignmentSchema, taskSchema } from "../tasks/tasks.schemas.js";
import { idSchema } from "../validation/common.schemas.js";

const syncChangesSchema = z
  .object({
    employees: z.array(employeeSchema),
    records: z.array(directoryRecordSchema),
    documentTypes: z.array(documentTypeSchema),
    tasks: z.array(taskSchema),
    assignments: z.array(assignmentSchema),
    documents: z.array(documentSchema),
    certificates: z.array(certificateSchema),
    notifications: z.array(notificationSchema),
  })
  .meta({ id: "SyncChanges" });
export type SyncChanges = z.infer<typeof syncChangesSchema>;

const syncEntitySchema = syncChangesSchema.keyof().meta({ id: "SyncEntity" });
export type SyncEntity = z.infer<typeof syncEntitySchema>;
export type SyncRow<Entity extends SyncEntity> = SyncChanges[Entity][number];

const syncDeletionSchema = z
  .object({ entity: syncEntitySchema, id: idSchema })
  .meta({ id: "SyncDeletion" });

export const syncPageSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int(),
    reset: z.enum(["restored", "expired"]).nullable(),
    changes: syncChangesSchema,
    deletions: z.array(syncDeletionSchema),
    deviceStatus: deviceStatusSchema,
  })
  .meta({ id: "SyncPage" });
export type SyncPage = z.infer<typeof syncPageSchema>;

export const syncQuerySchema = z.object({ since: z.string().max(500).optional() });
export type SyncQuery = z.infer<typeof syncQuerySchema>;
