import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildVersion } from "../../../dev/fake-gateway/row-builders";
import { pressButton, renderFile } from "./render-document";

const WINDOWS_1251_ORDER = Buffer.from("cff0e8eae0e720b92035", "hex");

async function typeText(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Document text"), text);
}

it("shows a Windows-1251 file correctly before and after an edit", async () => {
  await renderFile("view", "order.txt", WINDOWS_1251_ORDER);
  fireEvent.press(await screen.findByRole("radio", { name: /Windows-1251/ }));
  expect(await screen.findByText("Приказ № 5")).toBeOnTheScreen();

  await pressButton("Edit content");
  fireEvent.press(await screen.findByRole("radio", { name: /Windows-1251/ }));
  expect(await screen.findByDisplayValue("Приказ № 5")).toBeOnTheScreen();
  await typeText("Приказ № 5 отменён");
  await pressButton("Save");

  expect(await screen.findByText("Приказ № 5 отменён")).toBeOnTheScreen();
});

it("makes no version from an unchanged text", async () => {
  const app = await renderFile("edit", "memo.txt", "One\r\nTwo\n");
  await typeText("Changed");
  await typeText("One\nTwo\n");

  await pressButton("Save");

  await screen.findByText("Nothing changed, so there is no new version");
  expect(await app.listUploadedVersions()).toEqual([]);
});

it("makes one version from a double tap on Save", async () => {
  const app = await renderFile("edit", "memo.txt", "Original");
  await typeText("Edited");
  const saveButton = screen.getByRole("button", { name: "Save" });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText("Saved as a new version");
  expect(await app.listUploadedVersions()).toHaveLength(1);
});

it("restores typed text after a restart, on the base version that it was opened with", async () => {
  const app = await renderFile("edit", "memo.txt", "Original");
  await typeText("Half a sentence");
  const newerVersion = buildVersion({ documentId: app.document.id, number: 2 });
  app.gateway.store.upsertRows({
    documents: [{ ...app.document, versions: [app.version, newerVersion] }],
  });
  await app.syncNow();

  await app.restart(app.path);
  await screen.findByDisplayValue("Half a sentence");
  await pressButton("Save");

  await screen.findByText("Saved as a new version");
  expect(await app.listUploadedVersions()).toEqual([
    { baseVersionId: app.version.id, text: "Half a sentence" },
  ]);
});

it("returns to the stored text when a restored draft is discarded", async () => {
  const app = await renderFile("edit", "memo.txt", "Original");
  await typeText("Half a sentence");
  await app.restart(app.path);

  await pressButton("Discard");
  await screen.findByText("Discard your changes?");
  fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);

  expect(await screen.findByDisplayValue("Original")).toBeOnTheScreen();
});

it("keeps the editor open when a pull removes the document", async () => {
  const app = await renderFile("edit", "memo.txt", "Original");
  await typeText("Edited");

  app.gateway.store.deleteRow("documents", app.document.id);
  await app.syncNow();

  expect(screen.getByLabelText("Document text")).toBeOnTheScreen();
});

it("names a full disk and saves once there is space", async () => {
  const app = await renderFile("edit", "memo.txt", "Original");
  await screen.findByLabelText("Document text");
  app.adapters.files.isDiskFull = true;
  await typeText("Edited");
  await pressButton("Save");
  await screen.findByText(/not enough space/);

  app.adapters.files.isDiskFull = false;
  await pressButton("Save");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await app.listUploadedVersions()).toMatchObject([{ text: "Edited" }]);
});

it("refuses to save more than 2 MB and stays open", async () => {
  const app = await renderFile("edit", "memo.txt", "Original");
  await typeText("я".repeat(1024 * 1024 + 1));

  await pressButton("Save");

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe(app.path);
});
