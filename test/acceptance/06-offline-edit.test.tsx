import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { selectDocuments, selectNotifications } from "@/sync/views/row-selectors";

import { putDocumentFile } from "../support/gateway-documents";
import { mountApp } from "../support/mount-app";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startTestGateway();
});
afterAll(() => gateway.stop());

async function editOffline() {
  const user = await createEmployee(gateway);
  const file = { authorId: user.id, name: "Site visit notes", fileName: "notes.txt" };
  const documentId = await putDocumentFile(gateway, { ...file, content: Buffer.from("Original") });
  const app = await mountApp(gateway.url, { user, path: `/document/${documentId}/view` });
  await screen.findByText("Original");

  await app.setOffline(true);
  fireEvent.press(screen.getByRole("button", { name: "Edit content" }));
  fireEvent.changeText(await screen.findByLabelText("Document text"), "Edited on the train");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("Edited on the train");
  return { app, documentId, file };
}

async function readGatewayTexts(documentId: string) {
  const { versions } = await gateway.integration.getDocument(documentId);
  const files = await Promise.all(
    versions.map(({ storageKey }) => gateway.integration.getFile(storageKey)),
  );
  return files.map(String);
}

it("keeps an offline edit as the next local version and uploads it online", async () => {
  const { app, documentId } = await editOffline();
  expect(selectDocuments(app.client.store.getState()).get(documentId)?.versions).toMatchObject([
    { number: 1 },
    { number: 2, storageKey: null },
  ]);

  await app.setOffline(false);

  await waitFor(async () =>
    expect(await readGatewayTexts(documentId)).toEqual(["Original", "Edited on the train"]),
  );
});

it("keeps both versions and tells the user when the gateway got a newer one meanwhile", async () => {
  const { app, documentId, file } = await editOffline();
  await putDocumentFile(
    gateway,
    { ...file, content: Buffer.from("Edited in the office") },
    documentId,
  );

  await app.setOffline(false);
  await app.syncNow();

  expect(await readGatewayTexts(documentId)).toEqual([
    "Original",
    "Edited in the office",
    "Edited on the train",
  ]);
  expect([...selectNotifications(app.client.store.getState()).values()]).toMatchObject([
    { event: "versionConflict", refId: documentId },
  ]);
});
