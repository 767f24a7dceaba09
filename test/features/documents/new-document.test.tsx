import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { LIMITS } from "@/api/limits";

import { renderApp } from "../../support/render-app";
import { chooseOption, pressButton, typeText } from "../../support/screen-actions";
import { listQueuedItems, TYPE_ROWS } from "./document-fixture";

const CONTENT = Buffer.from("Приказ № 5");

async function renderForm(bytes = CONTENT) {
  const app = await renderApp({ rows: TYPE_ROWS, path: "/document/new" });
  const uri = app.adapters.files.addSystemCacheFile("order.txt", bytes);
  app.adapters.filePicker.pickFile.mockResolvedValue({
    uri,
    fileName: "Order 5.txt",
    sizeBytes: null,
  });
  return app;
}

async function chooseType(name: string) {
  await pressButton(/^Type/);
  await chooseOption(name);
}

async function fillMemo() {
  await pressButton("Choose file");
  await screen.findByText("Order 5.txt");
  await chooseType("Memo");
}

it("names every missing part", async () => {
  await renderForm();

  await pressButton("Create draft");

  expect(await screen.findByText("Add a file, or start with a blank text")).toBeOnTheScreen();
  expect(screen.getByText("Choose a type")).toBeOnTheScreen();
  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
});

it("asks for the type's required field and then saves it", async () => {
  const app = await renderForm();
  await fillMemo();
  await chooseType("Contract");
  await pressButton("Create draft");
  await screen.findByText("Fill in this field");

  await pressButton(/^Counterparty/);
  await pressButton(/^Northwind Ltd/);
  await pressButton("Create draft");

  await waitFor(() =>
    expect(app.gateway.store.getRows().documents).toMatchObject([
      { typeId: "contract", name: "Order 5", fields: { counterparty: "northwind" } },
    ]),
  );
});

it("makes one document from a double tap", async () => {
  const app = await renderForm();
  await app.setOffline(true);
  await fillMemo();

  const button = screen.getByRole("button", { name: "Create draft" });
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Draft created");
  expect(listQueuedItems(app)).toHaveLength(1);
});

it("keeps the draft and its file through cleared caches and a restart", async () => {
  const app = await renderForm();
  await fillMemo();
  await typeText("Name", "Inventory order");
  app.adapters.files.systemCacheFilesByUri.clear();
  await app.client.files.clearCache();
  await app.restart("/documents");

  await pressButton(/Inventory order/);
  await pressButton("Create draft");

  await waitFor(() => expect([...app.gateway.store.files.values()]).toEqual([CONTENT]));
});

it("refuses a file over the limit and keeps nothing of it", async () => {
  const app = await renderForm(Buffer.alloc(LIMITS.fileSizeBytes + 1));

  await pressButton("Choose file");

  expect(await screen.findByText(/The file is larger than 50.MB/)).toBeOnTheScreen();
  expect(app.adapters.files.filesByPath.size).toBe(0);
});

it("saves on a second attempt after the disk was full", async () => {
  const app = await renderForm();
  await fillMemo();
  app.adapters.files.isDiskFull = true;
  await pressButton("Create draft");
  await screen.findByText(/not enough space/);

  app.adapters.files.isDiskFull = false;
  await pressButton("Create draft");

  await waitFor(() => expect([...app.gateway.store.files.values()]).toEqual([CONTENT]));
});

it("removes a discarded draft with its file", async () => {
  const app = await renderForm();
  await fillMemo();

  await pressButton("Discard changes");
  const dialog = await screen.findByLabelText("Discard your changes?");
  fireEvent.press(within(dialog).getByRole("button", { name: "Discard" }));

  await waitFor(() => expect(app.adapters.files.filesByPath.size).toBe(0));
});

it("restores a typed value when its type is chosen again", async () => {
  await renderForm();
  await chooseType("Contract");
  await typeText(/^Amount/, "900");
  await chooseType("Memo");

  await chooseType("Contract");

  expect(await screen.findByLabelText(/^Amount/)).toHaveDisplayValue("900");
});

it("asks before it deletes the draft's file", async () => {
  await renderForm();
  await fillMemo();

  await pressButton("Remove Order 5.txt");

  expect(await screen.findByText("Delete the file from the draft?")).toBeOnTheScreen();
});
