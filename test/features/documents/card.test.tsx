import { screen, waitFor } from "@testing-library/react-native";

import { buildNotification, FAKE_COLLEAGUE } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { buildContract, renderCard } from "./document-fixture";

it("shows number and date fields in the reader's format", async () => {
  await renderCard();

  expect(screen.getByText("4,820,000.5")).toBeOnTheScreen();
  expect(screen.getByText("31 Dec 2027")).toBeOnTheScreen();
});

it("marks the document as opened", async () => {
  const app = await renderCard();

  expect(app.gateway.store.getRows().documents[0]?.lastOpenedAt).not.toBeNull();
});

it("keeps a favourite that was added offline across a restart", async () => {
  const app = await renderCard();
  await app.setOffline(true);

  await pressButton("Add to favourites");
  await screen.findByRole("button", { name: "Remove from favourites" });
  await app.restart("/document/lease");

  expect(await screen.findByRole("button", { name: "Remove from favourites" })).toBeOnTheScreen();
});

it.each([
  [{ isFormalized: true }, "Formalised. It can be signed, not edited."],
  [{ status: "obsolete" as const }, "Obsolete. It can be read, not edited or signed."],
  [{ canEdit: false }, "You have no right to edit this document."],
])("disables editing with the reason for %j", async (overrides, reason) => {
  await renderCard(overrides);

  await pressButton("More actions");

  for (const name of ["Edit fields", "Edit content"]) {
    const action = await screen.findByRole("button", { name });
    expect(action).toBeDisabled();
    expect(action).toHaveTextContent(reason, { exact: false });
  }
});

it("does not offer Delete on a colleague's draft", async () => {
  await renderCard({ status: "draft", authorId: FAKE_COLLEAGUE.id });

  await pressButton("More actions");

  await screen.findByRole("button", { name: "Edit fields" });
  expect(screen.queryByRole("button", { name: "Delete draft" })).toBeNull();
});

it("tells the user about a version conflict until they acknowledge it", async () => {
  const notice = buildNotification({
    event: "versionConflict",
    refKind: "document",
    refId: "lease",
  });
  await renderCard({}, { notifications: [notice] });
  await screen.findByText(/Both versions are kept/);

  await pressButton("OK");

  await waitFor(() => expect(screen.queryByText(/Both versions are kept/)).toBeNull());
});

it("says that an unknown document was not found", async () => {
  await renderApp({ path: "/document/unknown" });

  expect(await screen.findByText("Document not found")).toBeOnTheScreen();
});

it("opens an uncached card after reconnection", async () => {
  const app = await renderApp();
  await app.setOffline(true);
  app.gateway.store.upsertRows({ documents: [buildContract()] });
  await app.restart("/document/lease");
  await screen.findByText("This card is not on the device");

  await app.setOffline(false);

  expect(await screen.findByText("Warehouse lease")).toBeOnTheScreen();
});
