import { createHash, randomUUID } from "node:crypto";

import type { Document } from "@/api/generated";

import { buildDocument, buildVersion } from "../../dev/fake-gateway/row-builders";

export function describeFile(content: Uint8Array) {
  const hashSha256 = createHash("sha256").update(content).digest("hex");
  return { hashSha256, storageKey: hashSha256, sizeBytes: content.length };
}

/** A document with one version, and the `files` entry that the fake gateway needs to serve it. */
export function buildStoredDocument(
  fileName: string,
  content: Uint8Array | string,
  overrides: Partial<Document> = {},
) {
  const bytes = Buffer.from(content);
  const id = overrides.id ?? randomUUID();
  const version = buildVersion({ documentId: id, fileName, ...describeFile(bytes) });
  const document = buildDocument({ id, versions: [version], ...overrides });
  return { document, version, files: { [version.storageKey]: bytes } };
}

export type StoredDocument = ReturnType<typeof buildStoredDocument>;
