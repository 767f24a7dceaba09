import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";
import { createTextSchema } from "../validation/text.schemas.js";

export const deviceInfoSchema = z
  .object({
    id: idSchema,
    platform: createTextSchema(100),
    model: createTextSchema(200),
    appVersion: createTextSchema(100),
  })
  .meta({ id: "DeviceInfo" });
export type DeviceInfo = z.infer<typeof deviceInfoSchema>;

export const deviceStatusSchema = z
  .object({
    backendVersion: z.string(),
    hasProviderLicence: z.boolean(),
    isAppLockRequired: z.boolean(),
  })
  .meta({ id: "DeviceStatus" });
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;
