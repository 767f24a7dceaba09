import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { opensNextAssignmentValue } from "@/features/inbox/inbox-settings";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { findRow, listDecisions } from "./inbox-actions";

const assignments = [
  buildAssignment({ id: "first", subject: "Budget", deadline: "2099-01-01T00:00:00.000Z" }),
  buildAssignment({ id: "second", subject: "Lease", instruction: "Check the rent" }),
];

async function completeFirstWithNextEnabled() {
  const app = await renderApp({ rows: { assignments } });
  await act(() => app.client.storedValues.setValue(opensNextAssignmentValue, true));
  fireEvent.press(await findRow("Budget"));
  await pressButton("Complete");
  await screen.findByText("Check the rent");
  return app;
}

it("opens the next assignment when the setting is on", async () => {
  const app = await completeFirstWithNextEnabled();

  expect(app.getPathname()).toBe("/assignment/second");
});

it("does not let a double tap decide the next assignment", async () => {
  const app = await completeFirstWithNextEnabled();

  await pressButton("Complete");
  await app.syncNow();

  expect(listDecisions(app)).toMatchObject([{ entityId: "first" }]);
});

it("returns to Inbox after the last assignment", async () => {
  const app = await completeFirstWithNextEnabled();
  await app.advanceTime(1000);

  await pressButton("Complete");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

it("shows the assignment beside the list on a tablet", async () => {
  const app = await renderApp({ rows: { assignments }, isTablet: true });

  fireEvent.press(await findRow("Lease"));

  expect(await screen.findByText("Check the rent")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/");
});
