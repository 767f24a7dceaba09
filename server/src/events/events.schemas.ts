import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";

export const pushMessageSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("ready") }),
    z.object({ type: z.literal("change") }),
    z.object({
      type: z.enum(["assignment", "notice"]),
      notificationId: idSchema,
      refId: idSchema,
      title: z.string(),
    }),
  ])
  .meta({ id: "PushMessage" });
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const authenticateMessageSchema = z.object({
  type: z.literal("authenticate"),
  token: z.string(),
});
