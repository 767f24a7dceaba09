import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildAssignment, buildRecord, buildTask } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";

const PATH = "/assignment/budget";
const assignment = buildAssignment({ id: "budget", taskId: "task", instruction: "Check totals" });

it("waits for an assignment that has not synced yet, then shows it", async () => {
  const app = await renderApp();
  await app.syncNow();
  app.gateway.store.upsertRows({ assignments: [assignment] });
  Object.assign(app.gateway.switches, { mode: "slow", slowDelayMs: 500 });

  router.push(PATH);

  expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
  expect(await screen.findByText("Check totals")).toBeOnTheScreen();
});

it("says that the assignment was not found once a pull has finished", async () => {
  await renderApp({ path: PATH });

  expect(await screen.findByText("Assignment not found")).toBeOnTheScreen();
});

it("does not call the assignment missing while offline", async () => {
  const app = await renderApp();
  await app.setOffline(true);

  router.push(PATH);

  expect(await screen.findByText("Not on this device yet")).toBeOnTheScreen();
});

it("shows the unsent comment of an assignment that was withdrawn", async () => {
  const app = await renderApp({ rows: { assignments: [assignment] }, path: PATH });
  fireEvent.changeText(await screen.findByLabelText("Comment"), "Nearly done");
  await app.syncNow();

  app.gateway.store.upsertRows({ assignments: [{ ...assignment, state: "completed" }] });
  await app.syncNow();

  expect(await screen.findByText("Withdrawn")).toBeOnTheScreen();
  expect(screen.getByText(/Nearly done/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Complete" })).toBeNull();
});

it("shows the parent chain and the attachments", async () => {
  const record = buildRecord({ title: "Northwind Ltd" });
  const parent = {
    id: "root",
    subject: "Annual plan",
    authorId: "gone",
    state: "inProgress" as const,
  };
  await renderApp({
    path: PATH,
    rows: {
      assignments: [{ ...assignment, attachmentRefs: [{ kind: "record", refId: record.id }] }],
      tasks: [buildTask({ id: "task", ancestors: [parent] })],
      records: [record],
    },
  });

  expect(await screen.findByText("Annual plan")).toBeOnTheScreen();
  expect(screen.getByText("Unknown colleague · In progress")).toBeOnTheScreen();
  expect(screen.getByText("Northwind Ltd")).toBeOnTheScreen();
});

it("shows the unsent comment of an assignment that left the device", async () => {
  const app = await renderApp({ rows: { assignments: [assignment] }, path: PATH });
  fireEvent.changeText(await screen.findByLabelText("Comment"), "Nearly done");
  await app.syncNow();

  app.gateway.store.deleteRow("assignments", assignment.id);
  await app.syncNow();

  expect(await screen.findByText("Assignment not found")).toBeOnTheScreen();
  expect(screen.getByText(/Nearly done/)).toBeOnTheScreen();
});
