import { act, screen, waitFor } from "@testing-library/react-native";

import { buildStartTaskAction } from "../../support/outbox-actions";
import { renderApp } from "../../support/render-app";
import { chooseOption, pressButton, typeText } from "../../support/screen-actions";
import { chooseMenuAction, listQueuedItems, renderCard, TYPE_ROWS } from "./document-fixture";

async function deleteDraft() {
  await chooseMenuAction("Delete draft");
  await pressButton("Delete");
  await screen.findByText("Draft deleted");
}

async function renderUnsentDraft() {
  const app = await renderApp({ rows: TYPE_ROWS, path: "/document/new" });
  await app.setOffline(true);
  await app.syncNow();
  await pressButton("Plain text");
  await pressButton(/^Type/);
  await chooseOption("Memo");
  await typeText("Name", "Site notes");
  await pressButton("Create draft");
  await waitFor(() => expect(app.getPathname()).toMatch(/\/edit$/));
  const id = listQueuedItems(app)[0]?.entityId ?? "";
  await app.restart(`/document/${id}`);
  return { app, id };
}

it("deletes a synced draft on the gateway", async () => {
  const app = await renderCard({ status: "draft" });

  await deleteDraft();

  await waitFor(() => expect(app.gateway.store.getRows().documents).toEqual([]));
});

it("brings the card back with No rights when the gateway refuses", async () => {
  const app = await renderCard({ status: "draft" });
  app.gateway.refuseNextItem(403, "no_rights");

  await deleteDraft();
  await app.syncNow();
  await app.restart("/document/lease");

  expect(await screen.findByText("No rights")).toBeOnTheScreen();
});

it("cancels an unsent draft without a request", async () => {
  const { app } = await renderUnsentDraft();

  await deleteDraft();
  await app.setOffline(false);
  await app.syncNow();

  expect(app.gateway.store.receivedItems).toEqual([]);
});

it("keeps an unsent draft that a queued task needs", async () => {
  const { app, id } = await renderUnsentDraft();
  const attachmentRefs = [{ kind: "document" as const, refId: id }];
  await act(() =>
    app.client.outbox.enqueueActions([buildStartTaskAction("Read", { attachmentRefs })]),
  );

  await pressButton("More actions");

  expect(await screen.findByRole("button", { name: "Delete draft" })).toBeDisabled();
});
