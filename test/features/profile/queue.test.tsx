import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  buildAssignment,
  buildDocument,
  buildRecord,
} from "../../../dev/fake-gateway/row-builders";
import { buildCompletionAction, buildStartTaskAction } from "../../support/outbox-actions";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { buildNewVersion } from "../../sync/action-builders";

const assignment = buildAssignment({ subject: "Warehouse lease" });
const contract = buildDocument({ name: "Supply contract" });

function renderProfile() {
  return renderApp({
    path: "/profile",
    rows: { assignments: [assignment], documents: [contract] },
  });
}

it("sends a queued change when the network returns", async () => {
  const app = await renderProfile();
  await app.setOffline(true);
  await app.client.outbox.enqueueActions([buildCompletionAction(assignment)]);
  await screen.findByText("Waiting for a connection");

  await app.setOffline(false);

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

it("shows a refused change with its reason and the kept comment", async () => {
  const app = await renderProfile();
  app.gateway.switches.mode = "409";

  await app.client.outbox.enqueueActions([buildCompletionAction(assignment, "Checked twice")]);

  expect(await screen.findByText("Already completed by another action")).toBeOnTheScreen();
  expect(screen.getByText("Your comment: “Checked twice”")).toBeOnTheScreen();
});

it("names the changed document and offers Review, never Retry", async () => {
  const app = await renderProfile();
  app.gateway.refuseNextItem(412, "document_changed", { documentId: contract.id });

  await app.client.outbox.enqueueActions([buildCompletionAction(assignment)]);

  expect(
    await screen.findByText("“Supply contract” changed after you reviewed it"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Review" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

it("sends every failed change on Retry all", async () => {
  const app = await renderProfile();
  app.gateway.switches.mode = "403";
  await app.client.outbox.enqueueActions([
    buildStartTaskAction("One"),
    buildStartTaskAction("Two"),
  ]);
  const retryButton = await screen.findByRole("button", { name: "Retry all" });

  app.gateway.switches.mode = "normal";
  fireEvent.press(retryButton);

  await screen.findByText("Everything is synced");
  expect(app.gateway.store.receivedItems).toHaveLength(2);
});

it("lists five changes of a long queue and counts the rest", async () => {
  const app = await renderProfile();
  await app.setOffline(true);

  await app.client.outbox.enqueueActions(
    Array.from({ length: 300 }, (_, index) => buildStartTaskAction(`Task ${index}`)),
  );

  expect(await screen.findByRole("button", { name: "Show more (295)" })).toBeOnTheScreen();
});

describe("Discard", () => {
  async function openDiscardDialog() {
    const app = await renderProfile();
    const parent = buildStartTaskAction("Audit");
    const subtask = buildStartTaskAction("Count stock", {
      parentTaskId: parent.entityId,
      body: "Aisles 1 to 4",
    });
    app.gateway.refuseNextItem(422, "performer_inactive");
    await app.client.outbox.enqueueActions([parent, subtask]);
    fireEvent.press(await screen.findByRole("button", { name: "Discard" }));
    await screen.findByText("Discard this change?");
  }

  it("names the dependants and the text that would be lost", async () => {
    await openDiscardDialog();

    expect(screen.getByText("• Start subtask “Count stock”")).toBeOnTheScreen();
    expect(screen.getByText("• The task text “Aisles 1 to 4”")).toBeOnTheScreen();
  });

  it("removes the change together with its dependants", async () => {
    await openDiscardDialog();

    fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });
});

it("shows both values of a field that someone else changed", async () => {
  const app = await renderProfile();
  const conflicts = [{ key: null, value: "Supply deal", serverValue: "Supply agreement" }];
  app.gateway.refuseNextItem(409, "field_conflict", { conflicts });

  await app.client.outbox.enqueueActions([
    {
      entity: "document",
      op: "update",
      entityId: contract.id,
      title: contract.name,
      payload: { changes: [{ key: null, baseValue: contract.name, value: "Supply deal" }] },
    },
  ]);

  expect(
    await screen.findByText("Name: yours is “Supply deal”, the server has “Supply agreement”"),
  ).toBeOnTheScreen();
});

it("leads from a task with an inactive performer to its correction", async () => {
  const app = await renderProfile();
  app.gateway.refuseNextItem(422, "performer_inactive");
  await app.client.outbox.enqueueActions([buildStartTaskAction("Audit")]);

  fireEvent.press(await screen.findByRole("button", { name: "Review" }));

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/task\//));
});

it("shares the file of a version that the gateway refused", async () => {
  const app = await renderProfile();
  const version = await app.client.files.importFile({
    fileName: "terms.txt",
    bytes: new Uint8Array([65]),
  });
  app.gateway.refuseNextItem(403, "no_rights");
  await app.client.outbox.enqueueActions([buildNewVersion(contract.id, { version })]);

  fireEvent.press(await screen.findByRole("button", { name: "Save a copy of the file" }));

  await waitFor(() =>
    expect(app.adapters.externalApps.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "terms.txt" }),
    ),
  );
});

it("names a directory record, not its id, among the losses", async () => {
  const record = buildRecord({ title: "Northwind Ltd" });
  const app = await renderApp({
    path: "/profile",
    rows: { documents: [contract], records: [record] },
  });
  const payload = { changes: [{ key: "supplier", baseValue: "", value: record.id }] };
  app.gateway.refuseNextItem(403, "no_rights");
  await app.client.outbox.enqueueActions([
    { entity: "document", op: "update", entityId: contract.id, title: contract.name, payload },
  ]);

  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));

  expect(await screen.findByText("• The value “Northwind Ltd”")).toBeOnTheScreen();
});

it("says that a change waits for a failed one", async () => {
  const app = await renderProfile();
  const parent = buildStartTaskAction("Audit");
  app.gateway.refuseNextItem(403, "no_rights");

  await app.client.outbox.enqueueActions([
    parent,
    buildStartTaskAction("Count stock", { parentTaskId: parent.entityId }),
  ]);

  expect(await screen.findByText("Held by a change that was not sent")).toBeOnTheScreen();
});

it("returns to the existing tabs when the banner of a stacked screen opens the queue", async () => {
  const app = await renderApp({ rows: { assignments: [assignment] } });
  app.gateway.refuseNextItem(403, "no_rights");
  await app.client.outbox.enqueueActions([buildStartTaskAction("Audit")]);
  await pressButton("Notices");
  await waitFor(() => expect(app.getPathname()).toBe("/notices"));

  await pressButton("Show");

  await waitFor(() => expect(app.getPathname()).toBe("/profile"));
  expect(router.canDismiss()).toBe(false);
});

it("offers a copy of a later version that a failed one holds", async () => {
  const app = await renderProfile();
  const version = await app.client.files.importFile({
    fileName: "terms.txt",
    bytes: new Uint8Array([65]),
  });
  app.gateway.refuseNextItem(403, "no_rights");

  await app.client.outbox.enqueueActions([
    buildNewVersion(contract.id, { version }),
    buildNewVersion(contract.id, { version }),
  ]);

  await screen.findByText("Held by a change that was not sent");
  expect(screen.getAllByRole("button", { name: "Save a copy of the file" })).toHaveLength(2);
});
