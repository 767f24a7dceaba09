import { createHash, randomUUID } from "node:crypto";

import { documentSchema } from "../../src/documents/documents.schemas.js";
import type { TestGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";

export const CONTRACT_TYPE = {
  id: "contract",
  name: "Contract",
  numberPrefix: "Д",
  fields: [
    { key: "subject", label: "Subject", kind: "text", isRequired: true },
    { key: "amount", label: "Amount", kind: "number" },
    { key: "validUntil", label: "Valid until", kind: "date" },
    { key: "party", label: "Counterparty", kind: "record", directoryName: "Counterparties" },
  ],
};

export function computeHash(content: string | Buffer) {
  return createHash("sha256").update(content).digest("hex");
}

export async function createContractType(gateway: TestGateway) {
  await gateway
    .requestIntegration("put", "/integration/document-types")
    .send({ documentTypes: [CONTRACT_TYPE] })
    .expect(200);
}

export function sendFile(user: TestUser, versionId: string, content: string | Buffer) {
  return user
    .request("put", `/files/${versionId}`)
    .type("application/octet-stream")
    .set("X-Content-SHA256", computeHash(content))
    .send(Buffer.from(content));
}

export async function uploadVersion(user: TestUser, content: string = randomUUID()) {
  const versionId = randomUUID();
  const { body } = await sendFile(user, versionId, content).expect(200);
  const { hashSha256, sizeBytes } = body;
  return { versionId, version: { fileName: "a.txt", mime: "text/plain", hashSha256, sizeBytes } };
}

export function sendDocument(user: TestUser, payload: object, entityId: string = randomUUID()) {
  const card = { typeId: "contract", name: "Supply contract", fields: { subject: "Steel" } };
  return user.sendItem({
    entity: "document",
    op: "create",
    entityId,
    payload: { ...card, ...payload },
  });
}

export async function getDocument(user: TestUser, documentId: string) {
  const { body } = await user.request("get", `/documents/${documentId}`).expect(200);
  return documentSchema.parse(body);
}

export async function createDocument(user: TestUser, content?: string, card: object = {}) {
  const upload = await uploadVersion(user, content);
  const { body } = await sendDocument(user, { ...upload, ...card }).expect(200);
  return getDocument(user, body.serverId);
}

export async function sendVersion(
  user: TestUser,
  document: { id: string; versions: { id: string }[] },
  options: { content?: string; asExtraVersion?: boolean } = {},
) {
  const { versionId, version } = await uploadVersion(user, options.content);
  const payload = {
    documentId: document.id,
    baseVersionId: document.versions.at(-1)?.id,
    asExtraVersion: options.asExtraVersion ?? false,
    version,
  };
  return user.sendItem({ entity: "documentVersion", op: "create", entityId: versionId, payload });
}

export function sendChanges(
  user: TestUser,
  documentId: string,
  ...changes: [string | null, string, string][]
) {
  const payload = {
    changes: changes.map(([key, baseValue, value]) => ({ key, baseValue, value })),
  };
  return user.sendItem({ entity: "document", op: "update", entityId: documentId, payload });
}

export function sendMark(user: TestUser, documentId: string, mark: object) {
  const payload = { favourite: null, openedAt: null, ...mark };
  return user.sendItem({ entity: "documentMark", op: "update", entityId: documentId, payload });
}

export function sendDeletion(user: TestUser, documentId: string) {
  return user.sendItem({ entity: "document", op: "delete", entityId: documentId, payload: {} });
}

/** Upserts through /integration. A document without `versions` gets one shared file. */
export async function importDocuments(
  gateway: TestGateway,
  inputs: { id: string; [key: string]: unknown }[],
) {
  await gateway.requestIntegration("put", "/integration/files/shared").send("Imported").expect(200);
  const documents = inputs.map((input) => ({
    typeId: "contract",
    name: "Imported contract",
    versions: [{ id: `${input.id}-1`, uploadId: "shared", fileName: "a.txt", mime: "text/plain" }],
    ...input,
  }));
  return gateway.requestIntegration("put", "/integration/documents").send({ documents });
}
