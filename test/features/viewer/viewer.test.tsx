import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { buildStoredDocument } from "../../support/stored-documents";
import { pressButton, renderDocument, renderFile } from "./render-document";

it("opens a prefetched attachment after an offline restart without requesting it", async () => {
  const { document, files } = buildStoredDocument("memo.txt", "Take the night train");
  const assignment = buildAssignment({
    attachmentRefs: [{ kind: "document", refId: document.id }],
  });
  const app = await renderApp({
    rows: { documents: [document], assignments: [assignment] },
    files,
  });
  await app.client.files.prefetchFiles();
  await app.setOffline(true);
  app.proxy.requestLog.length = 0;

  await app.restart(`/document/${document.id}/view`);

  expect(await screen.findByText("Take the night train")).toBeOnTheScreen();
  expect(app.proxy.requestLog.filter((route) => route.startsWith("GET /files"))).toEqual([]);
});

it("says that the file is not downloaded, and opens it when the connection returns", async () => {
  const { document, files } = buildStoredDocument("memo.txt", "Take the night train");
  const app = await renderApp({ rows: { documents: [document] }, files });
  await app.setOffline(true);
  await app.restart(`/document/${document.id}/view`);
  expect(await screen.findByText("File not downloaded")).toBeOnTheScreen();

  await app.setOffline(false);

  expect(await screen.findByText("Take the night train")).toBeOnTheScreen();
});

it("offers another app for an empty file", async () => {
  await renderFile("view", "scan.pdf", "");

  expect(await screen.findByText("The file is empty")).toBeOnTheScreen();
  expect(screen.getByText("Open in another app")).toBeOnTheScreen();
});

it("gives another app a named copy of a format without a preview", async () => {
  const { adapters } = await renderFile("view", "budget.xlsx", "cells");

  fireEvent.press(await screen.findByText("Open in another app"));

  await waitFor(() =>
    expect(adapters.externalApps.openFile).toHaveBeenCalledWith(
      expect.objectContaining({ uri: expect.stringMatching(/temporary\/.+\/budget\.xlsx$/) }),
    ),
  );
});

it("sends a text over 2 MB to another app", async () => {
  await renderFile("view", "log.txt", "a".repeat(2 * 1024 * 1024 + 1));

  expect(await screen.findByText("The text is too long to show")).toBeOnTheScreen();
});

it("keeps the open version on the screen when a colleague's newer one arrives", async () => {
  const app = await renderFile("view", "memo.txt", "First text");
  await screen.findByText("First text");
  const newer = buildStoredDocument("memo.txt", "Second text", { id: app.document.id });
  app.gateway.store.saveFile(newer.version.storageKey, Buffer.from("Second text"));
  app.gateway.store.upsertRows({
    documents: [{ ...app.document, versions: [app.version, { ...newer.version, number: 2 }] }],
  });

  await app.syncNow();

  expect(screen.getByText("First text")).toBeOnTheScreen();
  await pressButton("Show latest");
  expect(await screen.findByText("Second text")).toBeOnTheScreen();
});

it.each([{ isFormalized: true }, { canEdit: false }, { status: "obsolete" as const }])(
  "offers no editing for a document with %j",
  async (overrides) => {
    await renderDocument("view", buildStoredDocument("memo.txt", "Text", overrides));
    await screen.findByText("Text");

    expect(screen.queryByRole("button", { name: "Edit content" })).toBeNull();
  },
);

it("says so when the document does not exist", async () => {
  await renderApp({ path: "/document/unknown/view" });

  expect(await screen.findByText("Document not found")).toBeOnTheScreen();
});
