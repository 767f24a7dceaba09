import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Assignment } from "@/api/generated";

import { buildAssignment, buildTask, FAKE_COLLEAGUE } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { listDecisions } from "../inbox/inbox-actions";

const PATH = "/assignment/budget";

function openAssignment(overrides: Partial<Assignment> = {}) {
  const assignment = buildAssignment({ id: "budget", kind: "approval", ...overrides });
  return renderApp({ rows: { assignments: [assignment] }, path: PATH });
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findAllByDisplayValue(text);
}

it("marks the assignment read when it opens", async () => {
  const app = await openAssignment();

  await waitFor(() => expect(app.gateway.store.receivedItems).toMatchObject([{ op: "update" }]));
});

it("stores the decision with its comment and returns to Inbox", async () => {
  const app = await openAssignment();
  await typeText("Comment", " Agreed ");

  await pressButton("Approve");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(listDecisions(app)).toMatchObject([
    { payload: { result: "approved", comment: "Agreed" } },
  ]);
  expect(app.adapters.haptics.playFeedback).toHaveBeenCalledWith("success");
});

it("makes one decision of a double tap", async () => {
  const app = await openAssignment();
  const button = await screen.findByRole("button", { name: "Approve" });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(listDecisions(app)).toHaveLength(1);
});

it("requires a comment to reject", async () => {
  const app = await openAssignment();
  await pressButton("Reject");

  await pressButton("Reject with this comment");

  expect(await screen.findByText("Add a comment to reject")).toBeOnTheScreen();
  expect(listDecisions(app)).toEqual([]);
});

it("rejects with a comment", async () => {
  const app = await openAssignment();
  await pressButton("Reject");
  await typeText("Reason for rejection", "Too costly");

  await pressButton("Reject with this comment");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(listDecisions(app)).toMatchObject([
    { payload: { result: "rejected", comment: "Too costly" } },
  ]);
});

it("forwards to the chosen colleague", async () => {
  const app = await openAssignment();
  await pressButton("More actions");
  await pressButton("Forward");
  await pressButton(/^Mark Ellis, Finance/);

  await pressButton("Forward with this comment");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(listDecisions(app)).toMatchObject([
    { payload: { result: "forwarded", forwardedToId: FAKE_COLLEAGUE.id } },
  ]);
});

it("accepts a comment of 4,000 code points", async () => {
  const app = await openAssignment();
  await typeText("Comment", "👍".repeat(4000));

  await pressButton("Approve");

  await waitFor(() => expect(listDecisions(app)).toHaveLength(1));
});

it("refuses a longer comment and names the limit", async () => {
  const app = await openAssignment();
  await typeText("Comment", "a".repeat(4001));

  await pressButton("Approve");

  expect(await screen.findAllByText(/up to 4,000 characters/)).not.toHaveLength(0);
  expect(listDecisions(app)).toEqual([]);
});

it("stays open with an error when the decision cannot be stored", async () => {
  const app = await openAssignment({ state: "inProgress", isRead: true });
  await app.syncNow();
  app.adapters.storage.setWritesFailing(true);

  await pressButton("Approve");

  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe(PATH);
  expect(listDecisions(app)).toEqual([]);
});

it("keeps the comment over a restart", async () => {
  const app = await openAssignment();
  await typeText("Comment", "Half a thought");

  await app.restart(PATH);

  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("Half a thought");
});

it("removes the draft once the gateway has the comment", async () => {
  const app = await openAssignment();
  await typeText("Comment", "Agreed");
  await pressButton("Approve");
  await screen.findByText("No assignments");

  await app.advanceTime(5000);

  const listKeys = () => [...app.adapters.storage.values.keys()].join();
  await waitFor(() => expect(listKeys()).not.toContain("commentDrafts"));
});

it("opens the editor under the assignment's task on Create subtask", async () => {
  const task = buildTask({ subject: "Plan the year" });
  const assignments = [buildAssignment({ id: "budget", taskId: task.id })];
  const app = await renderApp({ rows: { assignments, tasks: [task] }, path: PATH });
  await pressButton("More actions");

  await pressButton("Create subtask");

  await waitFor(() => expect(app.getPathname()).toBe("/task/new"));
  expect(await screen.findByText("Plan the year")).toBeOnTheScreen();
});
