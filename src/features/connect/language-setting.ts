import { getLocales } from "expo-localization";
import { z } from "zod";

import { LANGUAGES, parseLanguage } from "@/i18n/language";
import { defineStoredValue } from "@/sync/stored-values/definitions";

/** The device's language applies until the user chooses one. */
export const languageSetting = defineStoredValue({
  key: "locale",
  scope: "device",
  schema: z.enum(LANGUAGES),
  defaultValue: parseLanguage(getLocales()[0].languageCode),
});
