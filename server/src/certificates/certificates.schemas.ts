import { z } from "zod";

import { passwordSchema } from "../employees/employees.schemas.js";
import { dateTimeSchema, idSchema, sha256Schema } from "../validation/common.schemas.js";
import { createTextSchema } from "../validation/text.schemas.js";

/** RFC 5280 limits a common name to 64 characters. */
export const authorityNameSchema = createTextSchema(64).min(1);

export const certificateSchema = z
  .object({
    id: sha256Schema,
    thumbprint: sha256Schema,
    owner: z.string(),
    issuer: z.string(),
    validFrom: dateTimeSchema,
    validTo: dateTimeSchema,
    location: z.enum(["server", "device"]),
    deviceId: idSchema.nullable(),
    isRevoked: z.boolean(),
  })
  .meta({ id: "Certificate" });
export type Certificate = z.infer<typeof certificateSchema>;

export const enrolCertificateRequestSchema = z
  .object({ csrBase64: z.base64(), password: passwordSchema })
  .meta({ id: "EnrolCertificateRequest" });
export type EnrolCertificateRequest = z.infer<typeof enrolCertificateRequestSchema>;

export const enrolledCertificateSchema = z
  .object({
    certificate: certificateSchema,
    certificateBase64: z.string(),
    chainBase64: z.array(z.string()),
  })
  .meta({ id: "EnrolledCertificate" });
export type EnrolledCertificate = z.infer<typeof enrolledCertificateSchema>;
