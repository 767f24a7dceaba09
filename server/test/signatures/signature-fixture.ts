import { randomUUID } from "node:crypto";

import type { Document } from "../../src/documents/documents.schemas.js";
import {
  createLicensedUser,
  enrolDevice,
  useSigningGateway,
} from "../certificates/certificate-fixture.js";
import { createContractType, createDocument } from "../documents/document-fixture.js";
import type { TestGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import { CONTENT } from "./cms-fixture.js";

export function useSignatureGateway() {
  const gateway = useSigningGateway();
  beforeAll(() => createContractType(gateway));
  return gateway;
}

/** A user with an enrolled device and a draft whose bytes are `CONTENT`. */
export async function createSigner(gateway: TestGateway) {
  const user = await createLicensedUser(gateway);
  return {
    user,
    ...(await enrolDevice(user)),
    document: await createDocument(user, CONTENT.toString()),
  };
}

/** Signs the latest version: on the device when `cms` is given, otherwise on the server. */
export function sendSignature(
  { user, document, thumbprint }: { user: TestUser; document: Document; thumbprint: string },
  {
    cms,
    itemId = randomUUID(),
    ...overrides
  }: { cms?: Buffer; itemId?: string; [key: string]: unknown } = {},
) {
  const [version] = document.versions.slice(-1);
  const payload = {
    documentId: document.id,
    versionId: version.id,
    hashSha256: version.hashSha256,
    kind: "approval",
    certThumbprint: thumbprint,
    signedAt: new Date().toISOString(),
    assignmentId: null,
    reviewedDocuments: [],
    cmsBase64: cms?.toString("base64"),
    ...overrides,
  };
  return user.sendItem({
    id: itemId,
    entity: "signature",
    op: cms ? "create" : "sign",
    entityId: itemId,
    payload,
  });
}
