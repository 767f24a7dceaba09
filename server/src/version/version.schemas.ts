import { z } from "zod";

export const versionInfoSchema = z
  .object({
    product: z.literal("paraph-gateway"),
    gatewayVersion: z.string(),
    backendVersion: z.string(),
    organisationName: z.string().nullable(),
  })
  .meta({ id: "VersionInfo" });
export type VersionInfo = z.infer<typeof versionInfoSchema>;

export const backendVersionSchema = z
  .string()
  .trim()
  .regex(
    /^\d{1,9}\.\d{1,9}\.\d{1,9}([-+][0-9A-Za-z.+-]{1,60})?$/,
    "must be a semantic version such as 5.2.0",
  );

export const backendReportSchema = z.object({ version: backendVersionSchema });
export type BackendReport = z.infer<typeof backendReportSchema>;
