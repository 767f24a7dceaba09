import { randomUUID } from "node:crypto";

import mime from "mime";

import type { GatewayAdmin } from "../../dev/gateway/gateway-admin";

type DocumentFile = { authorId: string; fileName: string; content: Buffer; name?: string };

/** Adds a version through the back end's API, creating the document if `documentId` is new. */
export async function putDocumentFile(
  { integration }: GatewayAdmin,
  { authorId, fileName, content, name = fileName }: DocumentFile,
  documentId: string = randomUUID(),
) {
  const version = { id: randomUUID(), fileName, mime: mime.getType(fileName) ?? "text/plain" };
  await integration.putDocumentTypes([{ id: "test-file", name: "File", fields: [] }]);
  await integration.putFile(version.id, content);
  await integration.putDocuments([
    { id: documentId, typeId: "test-file", name, authorId, versions: [version] },
  ]);
  return documentId;
}
