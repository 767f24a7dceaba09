import { createHash } from "node:crypto";

import {
  buildCertificate,
  buildDocument,
  buildVersion,
} from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";

const SERVER_CERTIFICATE = buildCertificate({ issuer: "Server Test CA" });

/** A document whose file is its id as text. */
function buildTextDocument(id: string, name: string) {
  const hashSha256 = createHash("sha256").update(id).digest("hex");
  const version = buildVersion({
    id: `${id}-1`,
    documentId: id,
    storageKey: id,
    hashSha256,
    sizeBytes: id.length,
  });
  return buildDocument({ id, name, versions: [version] });
}

export const CONTRACT = buildTextDocument("contract", "Supply contract");
export const ANNEX = buildTextDocument("annex", "Price annex");

export async function renderSigningApp({ rows, ...options }: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    path: "/document/contract",
    hasProviderLicence: true,
    rows: { documents: [CONTRACT, ANNEX], certificates: [SERVER_CERTIFICATE], ...rows },
    files: { contract: Buffer.from("contract"), annex: Buffer.from("annex") },
    ...options,
  });
  /** Ends the Undo period and returns what the gateway has received, without read marks. */
  async function sendQueuedItems() {
    await app.advanceTime(5000);
    await app.syncNow();
    return app.gateway.store.receivedItems.filter(({ op }) => op !== "update");
  }
  return Object.assign(app, { sendQueuedItems });
}
