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
