import { screen } from "@testing-library/react-native";

import { buildRecord, FAKE_COLLEAGUE } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton, typeText } from "../../support/screen-actions";
import { choosePerformers, submitEditor } from "../tasks/editor-actions";
import { waitForItems } from "../tasks/task-fixture";

const rows = {
  employees: [FAKE_COLLEAGUE],
  records: [
    buildRecord({ id: "northwind", fields: { Director: "Пётр Семёнов" } }),
    buildRecord({ title: "Riverside", directoryName: "Projects" }),
  ],
};

it("lists only the records of the chosen directory", async () => {
  await renderApp({ rows, path: "/directories" });

  await pressButton(/Projects/);

  expect(await screen.findByText("Riverside")).toBeOnTheScreen();
  expect(screen.queryByText("Northwind Ltd")).toBeNull();
});

it("finds a record by a field value and opens its card", async () => {
  await renderApp({ rows, path: "/directories" });

  await typeText("Title or any field", "семенов");
  await pressButton(/^Northwind Ltd/);

  expect(await screen.findByText("Director")).toBeOnTheScreen();
});

it("says when nothing matches", async () => {
  await renderApp({ rows, path: "/directories" });

  await typeText("Title or any field", "absent");

  expect(await screen.findByText("No records found")).toBeOnTheScreen();
});

it("says when a record is not found", async () => {
  await renderApp({ rows, path: "/record/unknown" });

  expect(await screen.findByText("Record not found")).toBeOnTheScreen();
});

it("sends a record as a simple task named after it", async () => {
  const app = await renderApp({ rows, path: "/record/northwind" });
  await pressButton("Send as attachment");
  await choosePerformers("Mark Ellis");

  await submitEditor("Send");

  const attachmentRefs = [{ kind: "record", refId: "northwind" }];
  expect(await waitForItems(app)).toMatchObject([
    { payload: { kind: "simple", subject: "Northwind Ltd", attachmentRefs } },
  ]);
});
