import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../support/render-app";
import { buildStoredDocument, type StoredDocument } from "../../support/stored-documents";

export async function renderDocument(route: "view" | "edit", stored: StoredDocument) {
  const path = `/document/${stored.document.id}/${route}`;
  const app = await renderApp({
    rows: { documents: [stored.document] },
    files: stored.files,
    path,
  });

  /** Syncs, and returns the versions that the gateway has received, with their text. */
  async function listUploadedVersions() {
    await app.syncNow();
    const { receivedItems, files } = app.gateway.store;
    return receivedItems
      .filter((item) => item.entity === "documentVersion")
      .map(({ entityId, payload }) => ({
        baseVersionId: payload.baseVersionId,
        text: Buffer.from(files.get(entityId) ?? []).toString(),
      }));
  }

  return Object.assign(app, stored, { path, listUploadedVersions });
}

export function renderFile(route: "view" | "edit", fileName: string, content: Uint8Array | string) {
  return renderDocument(route, buildStoredDocument(fileName, content));
}

export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}
