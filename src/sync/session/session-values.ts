import { z } from "zod";

import { defineStoredValue } from "../stored-values/definitions";

export const deviceIdValue = defineStoredValue({
  key: "deviceId",
  scope: "device",
  schema: z.string().nullable(),
  defaultValue: null,
});

/** An event to tell the user about, which a background sync may have met. The screen clears it. */
export const syncNoticeValue = defineStoredValue({
  key: "syncNotice",
  scope: "device",
  schema: z.enum(["serverRestored", "deviceWiped"]).nullable(),
  defaultValue: null,
});
