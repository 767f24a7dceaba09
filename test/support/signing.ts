import { randomUUID } from "node:crypto";

import type { GatewayAdmin } from "../../dev/gateway/gateway-admin";
import { verifyWithOpenSsl } from "./openssl";

/** Creates a one-version document that `authorId` can read, and returns its id. */
export async function importDocument(
  { integration }: GatewayAdmin,
  options: { authorId: string; name?: string; fileName?: string; mime?: string; content?: Buffer },
) {
  const {
    authorId,
    name = "Supply contract",
    fileName = "contract.txt",
    mime = "text/plain",
  } = options;
  const [id, versionId] = [randomUUID(), randomUUID()];
  await integration.putDocumentTypes([{ id: "signed-file", name: "Contract", fields: [] }]);
  await integration.putFile(versionId, options.content ?? Buffer.from(`Договор ${id}\r\n`));
  await integration.putDocuments([
    { id, typeId: "signed-file", name, authorId, versions: [{ id: versionId, fileName, mime }] },
  ]);
  return id;
}

/** What a third party does: returns how many of the document's signatures OpenSSL accepted. */
export async function verifyDocumentSignatures(gateway: GatewayAdmin, documentId: string) {
  const { integration } = gateway;
  const root = await gateway.runCommand("ca:export");
  const { versions, signatures } = await integration.getDocument(documentId);
  for (const { versionId, file } of signatures) {
    const content = await integration.getFile(
      versions.find(({ id }) => id === versionId)!.storageKey,
    );
    verifyWithOpenSsl({ signature: await integration.getFile(file.storageKey), content, root });
  }
  return signatures.length;
}
