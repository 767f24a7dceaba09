import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildDocument } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton, typeText } from "../../support/screen-actions";

const documents = [buildDocument(), buildDocument({ name: "Lease", regNumber: "Р-17" })];

it("finds a document by a registration number typed in Latin letters", async () => {
  await renderApp({ rows: { documents }, path: "/task/new" });
  await pressButton("Attach a document or record");

  await typeText("Name or number", "p-17");

  await waitFor(() => expect(screen.getByRole("checkbox")).toHaveAccessibleName(/^Lease/));
});

it("adds nothing past the limit and names it", async () => {
  const recordIds = Array.from({ length: 100 }, (_, index) => `record-${index}`).join(",");
  await renderApp({ rows: { documents }, path: `/send?recordIds=${recordIds}` });
  fireEvent.press(await screen.findByText("Attach a document or record"));

  fireEvent.press(await screen.findByText("Lease"));

  expect(screen.getByText("A task can have up to 100 attachments.")).toBeOnTheScreen();
  expect(screen.getByText("Done · 100")).toBeOnTheScreen();
});

it("attaches a document that only the gateway finds", async () => {
  const app = await renderApp({ path: "/task/new" });
  await app.syncNow();
  app.gateway.store.upsertRows({ documents });
  await pressButton("Attach a document or record");
  await typeText("Name or number", "lease");

  fireEvent.press(await screen.findByRole("checkbox", { name: /^Lease/ }));
  await pressButton("Done · 1");

  expect(await screen.findByRole("button", { name: "Remove Lease" })).toBeOnTheScreen();
});
