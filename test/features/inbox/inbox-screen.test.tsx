import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { createFakeAdapters } from "../../fakes/fake-adapters";
import { renderApp } from "../../support/render-app";
import { chooseOption, pressButton } from "../../support/screen-actions";
import { findRow, queryRow } from "./inbox-actions";

const assignments = [
  buildAssignment({ subject: "Budget", kind: "approval" }),
  buildAssignment({ subject: "Lease", state: "inProgress", isRead: true }),
  buildAssignment({ subject: "Audit", state: "completed", result: "done", isRead: true }),
];

it("says that there are no assignments", async () => {
  await renderApp();

  expect(await screen.findByText("No assignments")).toBeOnTheScreen();
});

it("opens on the active assignments and counts them", async () => {
  await renderApp({ rows: { assignments } });

  expect(await screen.findByRole("radio", { name: "Active, 2" })).toBeChecked();
  expect(await findRow("Budget")).toHaveAccessibleName(/Unread/);
  expect(queryRow("Audit")).toBeNull();
});

it.each([
  ["New, 1", "Budget", "Lease"],
  ["In progress, 1", "Lease", "Budget"],
  ["Done", "Audit", "Budget"],
])("filters by %s", async (filter, listedSubject, hiddenSubject) => {
  await renderApp({ rows: { assignments } });

  await chooseOption(filter);

  expect(await findRow(listedSubject)).toBeOnTheScreen();
  expect(queryRow(hiddenSubject)).toBeNull();
});

it("opens Done when sorted by completion date", async () => {
  await renderApp({ rows: { assignments } });

  await pressButton("Sort by");
  await chooseOption(/Completion date/);

  expect(await findRow("Audit")).toBeOnTheScreen();
});

it("moves an assignment to Overdue when its deadline passes", async () => {
  const adapters = createFakeAdapters();
  adapters.clock.setTime(new Date(2027, 0, 11, 12).getTime());
  const deadline = new Date(2027, 0, 11, 12, 0, 30).toISOString();
  const app = await renderApp({ adapters, rows: { assignments: [buildAssignment({ deadline })] } });
  await screen.findByText("Today");

  await app.advanceTime(60_000);

  expect(await screen.findByText("Overdue")).toBeOnTheScreen();
});

it("narrows the list by text", async () => {
  await renderApp({ rows: { assignments } });
  await pressButton("Search in Inbox");

  fireEvent.changeText(await screen.findByLabelText("Subject, author or text"), "LEASE");

  await waitFor(() => expect(queryRow("Budget")).toBeNull());
  expect(queryRow("Lease")).toBeOnTheScreen();
});

it("offers to clear a search that matches nothing", async () => {
  await renderApp({ rows: { assignments } });
  await pressButton("Search in Inbox");
  await chooseOption("Signing");

  await pressButton("Clear search");

  expect(await findRow("Budget")).toBeOnTheScreen();
});

it("fetches new assignments on pull to refresh", async () => {
  const app = await renderApp({ rows: { assignments } });
  await findRow("Budget");
  await app.syncNow();
  app.gateway.store.upsertRows({ assignments: [buildAssignment({ subject: "Invoice" })] });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await findRow("Invoice")).toBeOnTheScreen();
});
