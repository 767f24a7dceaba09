import Constants from "expo-constants";
import { z } from "zod";

const buildSettingsSchema = z.object({
  version: z.string(),
  extra: z.object({ isHttpAllowed: z.boolean(), bugsnagApiKey: z.string().optional() }),
});

/** Returns the values that app.config.ts embeds in the build. */
export function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  return buildSettingsSchema.parse(Constants.expoConfig);
}
