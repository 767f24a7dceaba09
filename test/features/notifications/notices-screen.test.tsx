import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildNotification, FAKE_COLLEAGUE } from "../../../dev/fake-gateway/row-builders";
import { createFakeAdapters } from "../../fakes/fake-adapters";
import { renderApp } from "../../support/render-app";

it("says what belongs on an empty notices screen", async () => {
  await renderApp({ path: "/notices" });

  expect(await screen.findByRole("heading", { name: "No notices" })).toBeOnTheScreen();
});

it("opens the task that a notice is about", async () => {
  const notice = buildNotification({
    event: "taskRejected",
    refKind: "task",
    refId: "budget",
    actorId: FAKE_COLLEAGUE.id,
  });
  const app = await renderApp({ rows: { notifications: [notice] }, path: "/notices" });

  fireEvent.press(await screen.findByRole("button", { name: /Task rejected · Mark Ellis/ }));

  await waitFor(() => expect(app.getPathname()).toBe("/task/budget"));
});

it("marks every notice as read on the gateway", async () => {
  const app = await renderApp({
    rows: { notifications: [buildNotification(), buildNotification()] },
    path: "/notices",
  });

  fireEvent.press(await screen.findByRole("button", { name: "Mark all as read" }));

  await waitFor(() =>
    expect(app.gateway.store.receivedItems).toMatchObject(
      Array(2).fill({ payload: { read: true } }),
    ),
  );
});

it("counts the unread notices on the Inbox button", async () => {
  await renderApp({
    rows: { notifications: [buildNotification(), buildNotification({ read: true })] },
  });

  expect(await screen.findByRole("button", { name: "Notices, 1 unread" })).toBeOnTheScreen();
});

it("shows a notice in Inbox when the user denies the permission", async () => {
  const adapters = createFakeAdapters();
  Object.assign(adapters.notifier, { permission: "undetermined", requestResult: "denied" });

  await renderApp({ adapters });

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});

it("removes shown notifications on sign-out", async () => {
  const app = await renderApp();
  app.gateway.store.upsertRows({ notifications: [buildNotification()] });
  await app.syncNow();
  await waitFor(() => expect(app.adapters.notifier.shownNotifications).toHaveLength(1));

  await app.client.signOut();

  expect(app.adapters.notifier.shownNotifications).toEqual([]);
});
