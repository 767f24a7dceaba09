import { z } from "zod";

import { reviewedDocumentsSchema } from "../documents/document-requests.schemas.js";
import { storedFileSchema } from "../files/files.schemas.js";
import { outboxItemShape } from "../outbox/outbox-item.schemas.js";
import { dateTimeSchema, idSchema, sha256Schema } from "../validation/common.schemas.js";

const signatureKindSchema = z.enum(["approval", "endorsement"]).meta({ id: "SignatureKind" });

export const signatureSchema = z
  .object({
    id: idSchema,
    versionId: idSchema,
    signerId: idSchema,
    kind: signatureKindSchema,
    certThumbprint: sha256Schema,
    certOwner: z.string(),
    certIssuer: z.string(),
    certValidTo: dateTimeSchema,
    signedAt: dateTimeSchema,
    receivedAt: dateTimeSchema,
    valid: z.boolean().nullable(),
    file: storedFileSchema,
  })
  .meta({ id: "Signature" });
export type Signature = z.infer<typeof signatureSchema>;

const signaturePayloadSchema = z
  .object({
    documentId: idSchema,
    versionId: idSchema,
    hashSha256: sha256Schema,
    kind: signatureKindSchema,
    certThumbprint: sha256Schema,
    signedAt: dateTimeSchema,
    assignmentId: idSchema.nullable(),
    reviewedDocuments: reviewedDocumentsSchema,
  })
  .meta({ id: "SignaturePayload" });
export type SignaturePayload = z.infer<typeof signaturePayloadSchema>;

export const createSignatureRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("signature"),
    op: z.literal("create"),
    payload: z.object({ ...signaturePayloadSchema.shape, cmsBase64: z.base64() }),
  })
  .meta({ id: "CreateSignatureRequest" });
export type CreateSignatureRequest = z.infer<typeof createSignatureRequestSchema>;

export const signRequestSchema = z
  .object({
    ...outboxItemShape,
    entity: z.literal("signature"),
    op: z.literal("sign"),
    payload: signaturePayloadSchema,
  })
  .meta({ id: "SignRequest" });
export type SignRequest = z.infer<typeof signRequestSchema>;
