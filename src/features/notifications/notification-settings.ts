import { z } from "zod";

import { defineStoredValue } from "@/sync/stored-values/definitions";

export const REMINDER_OPTIONS = ["off", "hour", "day"] as const;

const settingsSchema = z.object({
  isEnabledByType: z.object({ assignment: z.boolean(), notice: z.boolean() }),
  reminder: z.enum(REMINDER_OPTIONS),
});

export type NotificationSettings = z.infer<typeof settingsSchema>;

export const notificationSettingsValue = defineStoredValue({
  key: "notificationSettings",
  scope: "device",
  schema: settingsSchema,
  defaultValue: { isEnabledByType: { assignment: true, notice: true }, reminder: "hour" },
});
