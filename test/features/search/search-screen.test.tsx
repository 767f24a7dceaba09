import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildDocument, buildRecord, buildTask } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton, typeText } from "../../support/screen-actions";
import { findRow, queryRow } from "../inbox/inbox-actions";

const FIELD_LABEL = "Name, number or author";
const rows = {
  documents: [buildDocument({ id: "lease", name: "Northwind lease" })],
  tasks: [buildTask({ subject: "Call Northwind" })],
  records: [buildRecord({ title: "Northwind Ltd" })],
};

it("finds cached documents, tasks and records offline", async () => {
  const app = await renderApp({ rows, path: "/search" });
  await app.setOffline(true);

  await typeText(FIELD_LABEL, "northw");

  for (const title of ["Northwind lease", "Call Northwind", "Northwind Ltd"])
    expect(await findRow(title)).toBeOnTheScreen();
});

it("adds the gateway's results after the cached ones, without duplicates", async () => {
  const app = await renderApp({ rows, path: "/search" });
  await app.syncNow();
  app.gateway.store.upsertRows({ documents: [buildDocument({ name: "Northwind invoice" })] });

  await typeText(FIELD_LABEL, "northwind");
  await findRow("Northwind invoice");

  const labels = screen
    .getAllByRole("button", { name: /^(Call )?Northwind \w*,|^Call Northwind,/ })
    .map((row) => String(row.props.accessibilityLabel).split(",")[0]);
  expect(labels).toEqual([
    "Northwind lease",
    "Call Northwind",
    "Northwind Ltd",
    "Northwind invoice",
  ]);
});

it("keeps the cached results when the gateway fails", async () => {
  const app = await renderApp({ rows, path: "/search" });
  app.proxy.setFault("unavailable", { route: /GET \/search/ });

  await typeText(FIELD_LABEL, "lease");

  expect(await screen.findByText(/Showing only what is on this device/)).toBeOnTheScreen();
  expect(queryRow("Northwind lease")).toBeOnTheScreen();
});

it("says when nothing matches", async () => {
  await renderApp({ rows, path: "/search" });

  await typeText(FIELD_LABEL, "zebra");

  expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
});

it("shows further matches on request", async () => {
  const records = ["A", "B", "C", "D"].map((letter) => buildRecord({ title: `Depot ${letter}` }));
  await renderApp({ rows: { records }, path: "/search" });
  await typeText(FIELD_LABEL, "depot");

  await pressButton("Show more: Directories");

  expect(await findRow("Depot D")).toBeOnTheScreen();
});

it("offers a query again after its result was opened", async () => {
  const app = await renderApp({ rows, path: "/search" });
  await typeText(FIELD_LABEL, "lease");
  fireEvent.press(await findRow("Northwind lease"));
  await waitFor(() => expect(app.getPathname()).toBe("/document/lease"));
  await app.restart("/search");

  await pressButton("lease");

  expect(await findRow("Northwind lease")).toBeOnTheScreen();
});
