import { fireEvent, screen } from "@testing-library/react-native";

import { mountApp } from "../support/mount-app";
import { buildStartTaskAction } from "../support/outbox-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;
beforeAll(async () => void (gateway = await startTestGateway()));
afterAll(() => gateway.stop());

async function startSignOutWithUnsyncedChanges() {
  const user = await createEmployee(gateway);
  const app = await mountApp(gateway.url, { user, path: "/profile" });
  await app.setOffline(true);
  await app.client.outbox.enqueueActions(
    ["Order paper", "Book a room"].map((subject) =>
      buildStartTaskAction(subject, { performerIds: [user.id] }),
    ),
  );
  fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByText("2 changes have not been synced and will be lost.");
  return app;
}

it("warns with the count of unsynced changes, and Cancel keeps them", async () => {
  const app = await startSignOutWithUnsyncedChanges();

  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  await app.restart("/profile");

  expect(await screen.findByText("2 changes waiting")).toBeOnTheScreen();
});

it("returns to Connect once the user accepts the loss", async () => {
  await startSignOutWithUnsyncedChanges();

  fireEvent.press(screen.getByRole("button", { name: "Sign out anyway" }));

  expect(await screen.findByText("Connect to Paraph")).toBeOnTheScreen();
});
