import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../../support/screen-actions";
import { buildContract, chooseMenuAction, listQueuedItems, renderCard } from "./document-fixture";

async function openFields(...cardOptions: Parameters<typeof renderCard>) {
  const app = await renderCard(...cardOptions);
  await chooseMenuAction("Edit fields");
  await screen.findByLabelText("Name");
  return app;
}

async function saveOffline(app: Awaited<ReturnType<typeof renderCard>>) {
  await app.setOffline(true);
  await pressButton("Save");
  await screen.findByText("Changes saved");
  return listQueuedItems(app).map(({ payload }) => payload);
}

it("queues only the changed field, as a decimal", async () => {
  const app = await openFields();

  await typeText(/^Amount/, "1 200,50");

  expect(await saveOffline(app)).toEqual([
    { changes: [{ key: "total.net", baseValue: "4820000.5", value: "1200.50" }] },
  ]);
});

it("keeps the base value from opening when a pull changes the field", async () => {
  const app = await openFields();
  app.gateway.store.upsertRows({ documents: [buildContract({ name: "Renamed by Mark" })] });
  await app.syncNow();

  await typeText("Name", "Office lease");

  expect(await saveOffline(app)).toEqual([
    { changes: [{ key: null, baseValue: "Warehouse lease", value: "Office lease" }] },
  ]);
});

it("stores a picked date as its calendar day", async () => {
  const app = await openFields();
  app.adapters.datePicker.pickDate.mockResolvedValue(new Date(2028, 2, 1, 0, 30));

  await pressButton(/^Valid until/);
  await screen.findByText("1 Mar 2028");

  expect(await saveOffline(app)).toMatchObject([{ changes: [{ value: "2028-03-01" }] }]);
});

it("saves an edit although an untouched required field is empty", async () => {
  const app = await openFields({ fields: {} });

  await typeText("Name", "Office lease");

  expect(await saveOffline(app)).toHaveLength(1);
});

it.each([
  [/^Amount/, "1,200", "This could mean 1200 or 1.200. Enter one of the two"],
  ["Name", " ", "Enter a name"],
  ["Name", "я".repeat(256), "Use up to 255 characters. There are 256 now."],
])("refuses invalid input in %s with the cause", async (label, text, message) => {
  const app = await openFields();

  await typeText(label, text);
  await pressButton("Save");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(listQueuedItems(app)).toEqual([]);
});

it("restores typed values after a restart", async () => {
  const app = await openFields();
  await typeText(/^Amount/, "77,");
  await waitFor(() => expect([...app.adapters.storage.values.values()].join()).toContain("77,"));

  await app.restart("/document/lease/fields");

  expect(await screen.findByLabelText(/^Amount/)).toHaveDisplayValue("77,");
});

it("keeps the input when the edit cannot be stored", async () => {
  const app = await openFields();
  await typeText("Name", "Office lease");
  await screen.findByRole("button", { name: "Discard changes" });
  app.adapters.storage.setWritesFailing(true);

  await pressButton("Save");

  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Office lease");
});

it("asks before leaving values that could not be stored", async () => {
  const app = await openFields();
  app.adapters.storage.setWritesFailing(true);
  await typeText("Name", "Amended contract");
  await screen.findByText(/The draft is not saved/);

  await pressButton("Close");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

it("says on the card that typed values are not saved", async () => {
  await openFields();
  await typeText("Name", "Amended contract");

  await pressButton("Close");

  expect(await screen.findByText("Your changes to the fields are not saved.")).toBeOnTheScreen();
});

it("shows the typed values when the card becomes read-only under the form", async () => {
  const app = await openFields();
  await typeText("Name", "Amended contract");
  await app.syncNow();

  const { documents } = app.gateway.store.getRows();
  app.gateway.store.upsertRows({
    documents: documents.map((row) => ({ ...row, status: "obsolete" })),
  });
  await app.syncNow();

  expect(await screen.findByText("Amended contract")).toBeOnTheScreen();
});
