import { z } from "zod";

import { defineStoredValue } from "@/sync/stored-values/definitions";

export const THEMES = ["system", "light", "dark"] as const;

export const themeSetting = defineStoredValue({
  key: "theme",
  scope: "device",
  schema: z.enum(THEMES),
  defaultValue: "system",
});
