import { screen } from "@testing-library/react-native";

import { chooseOption, pressButton, typeText } from "../../support/screen-actions";
import { fillTask, submitEditor } from "./editor-actions";
import { renderEditor } from "./task-fixture";

it("restores an incomplete draft after a restart", async () => {
  const app = await renderEditor();
  await typeText("Text", "Ask about the rent");

  await app.restart("/tasks");
  await pressButton(/^No subject.*Draft/);

  expect(await screen.findByLabelText("Text")).toHaveDisplayValue("Ask about the rent");
});

it("keeps no draft of an editor that was left blank", async () => {
  await renderEditor();
  await typeText("Subject", "a");
  await typeText("Subject", "");

  await pressButton("Close");

  expect(await screen.findByText("No active tasks")).toBeOnTheScreen();
});

it("saves a draft without sending it", async () => {
  const app = await renderEditor();
  await fillTask("Check the rent", "Mark Ellis");

  await submitEditor("Save draft");
  await app.syncNow();

  expect(screen.getByRole("button", { name: /^Check the rent.*Draft/ })).toBeOnTheScreen();
  expect(app.gateway.store.receivedItems).toEqual([]);
});

it("removes the draft of a started task", async () => {
  const app = await renderEditor();
  await fillTask("Check the rent", "Mark Ellis");
  await submitEditor();

  await app.restart("/tasks");
  await chooseOption(/^Drafts/);

  expect(await screen.findByText("No drafts")).toBeOnTheScreen();
});

it("deletes a draft after confirmation", async () => {
  await renderEditor();
  await typeText("Subject", "Check the rent");

  await pressButton("Delete draft");
  await pressButton("Delete");

  expect(await screen.findByText("No active tasks")).toBeOnTheScreen();
});

it("asks before leaving a draft that could not be stored", async () => {
  const app = await renderEditor();
  app.adapters.storage.setWritesFailing(true);
  await typeText("Subject", "Check the rent");
  await screen.findByText(/The draft is not saved/);

  await pressButton("Close");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/task/new");
});

it("says that a very long text is not kept as a draft", async () => {
  await renderEditor();

  await typeText("Text", "a".repeat(100_001));

  expect(await screen.findByText(/too long to keep as a draft/)).toBeOnTheScreen();
});
