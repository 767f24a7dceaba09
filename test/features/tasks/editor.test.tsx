import { fireEvent, screen } from "@testing-library/react-native";

import { buildDocument, buildRecord } from "../../../dev/fake-gateway/row-builders";
import { chooseOption, pressButton, typeText } from "../../support/screen-actions";
import { choosePerformers, fillTask, submitEditor, toggleCheckbox } from "./editor-actions";
import { renderEditor, waitForItems } from "./task-fixture";

const DAY_MS = 24 * 60 * 60 * 1000;

it("starts a sequential approval in the order that the user arranged", async () => {
  const app = await renderEditor();
  await chooseOption("Approval");
  await typeText("Subject", "  Approve the lease ");
  await choosePerformers("Mark Ellis", "Nina Ford");
  await chooseOption("In turn");
  await pressButton("Move Nina Ford earlier");

  await submitEditor();

  const payload = {
    subject: "Approve the lease",
    kind: "approval",
    routing: "sequential",
    performerIds: ["nina", "colleague"],
  };
  expect(await waitForItems(app)).toMatchObject([{ payload }]);
});

it("attaches a document and a record in one visit to the picker", async () => {
  const app = await renderEditor({
    documents: [buildDocument({ id: "memo" })],
    records: [buildRecord({ id: "northwind" })],
  });
  await fillTask("Check", "Mark Ellis");
  await pressButton("Attach a document or record");
  await toggleCheckbox("Travel memo");
  await chooseOption("Counterparties");
  await toggleCheckbox("Northwind Ltd");
  await pressButton(/^Done/);

  await submitEditor();

  const attachmentRefs = [
    { kind: "document", refId: "memo" },
    { kind: "record", refId: "northwind" },
  ];
  expect(await waitForItems(app)).toMatchObject([{ payload: { attachmentRefs } }]);
});

it("sends the deadline chosen in the date picker", async () => {
  const app = await renderEditor();
  const deadline = new Date(Date.now() + 3 * DAY_MS);
  app.adapters.datePicker.pickDate.mockResolvedValue(deadline);
  await fillTask("Check", "Mark Ellis");
  await chooseOption("Choose date and time");
  await screen.findByRole("button", { name: "No deadline" });

  await submitEditor();

  expect(await waitForItems(app)).toMatchObject([
    { payload: { deadline: deadline.toISOString() } },
  ]);
});

it("starts one task on a double tap", async () => {
  const app = await renderEditor();
  await fillTask("Check", "Mark Ellis");

  fireEvent.press(screen.getByRole("button", { name: "Start" }));
  await submitEditor();
  await app.syncNow();

  expect(app.gateway.store.receivedItems).toHaveLength(1);
});

it("refuses a deadline that passed while the editor was open", async () => {
  const app = await renderEditor();
  await fillTask("Check", "Mark Ellis");
  await chooseOption("Today");
  await app.advanceTime(DAY_MS);

  await pressButton("Start");

  expect(await screen.findByText("The deadline cannot be in the past")).toBeOnTheScreen();
});

it("keeps a subject that is past its limit", async () => {
  await renderEditor();
  await fillTask("я".repeat(251), "Mark Ellis");

  await pressButton("Start");

  expect(await screen.findByText("Use up to 250 characters. There are 251 now.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("я".repeat(251));
});

it("starts a task once the error in another field's rule is gone", async () => {
  const app = await renderEditor();
  await chooseOption("Signing");
  await fillTask("Sign", "Mark Ellis");
  await pressButton("Start");
  await screen.findByText("Attach a document to sign");

  await chooseOption("Review");
  await submitEditor();

  expect(await waitForItems(app)).toMatchObject([{ payload: { kind: "review" } }]);
});

it("stays open with the text when the task cannot be stored", async () => {
  const app = await renderEditor();
  await fillTask("Check", "Mark Ellis");
  app.adapters.storage.setWritesFailing(true);

  await pressButton("Start");

  expect(await screen.findByText(/The task was not started/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Check");
});

it("starts the task on a second try after a failed write", async () => {
  const app = await renderEditor();
  app.adapters.storage.setWritesFailing(true);
  await fillTask("Check", "Mark Ellis");
  await pressButton("Start");
  await screen.findByText(/The task was not started/);
  app.adapters.storage.setWritesFailing(false);

  await submitEditor();

  expect(await waitForItems(app)).toMatchObject([{ payload: { subject: "Check" } }]);
});
