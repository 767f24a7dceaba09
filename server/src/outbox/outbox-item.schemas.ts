import { z } from "zod";

import { dateTimeSchema, idSchema } from "../validation/common.schemas.js";

/** The fields that every outbox request has. `id` is the idempotency key. */
export const outboxItemShape = { id: idSchema, entityId: idSchema, createdAt: dateTimeSchema };

export const receiptSchema = z
  .object({ itemId: idSchema, serverId: idSchema, receivedAt: dateTimeSchema })
  .meta({ id: "Receipt" });
export type Receipt = z.infer<typeof receiptSchema>;

export const cancelOutcomeSchema = z
  .object({ receipt: receiptSchema.nullable() })
  .meta({ id: "CancelOutcome" });
export type CancelOutcome = z.infer<typeof cancelOutcomeSchema>;

const uuidSchema = z.guid();

/**
 * The id of a row that a device creates. An employee who could take the back end's next id would
 * keep their access to that document, or have their own task answer in place of the back end's.
 */
export const newRowIdSchema = idSchema.refine(
  (id) => uuidSchema.safeParse(id).success,
  "must be a UUID",
);
