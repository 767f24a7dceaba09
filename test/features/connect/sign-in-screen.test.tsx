import { fireEvent, screen } from "@testing-library/react-native";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { buildCompletionAction } from "../../support/outbox-actions";
import { renderApp } from "../../support/render-app";

it("sends the kept work after a sign-in that Sync now asked for", async () => {
  const assignment = buildAssignment();
  const app = await renderApp({ path: "/profile", rows: { assignments: [assignment] } });
  app.gateway.switches.mode = "401";
  await app.client.outbox.enqueueActions([buildCompletionAction(assignment)]);
  await screen.findByText("Waiting for you to sign in");
  fireEvent.press(screen.getByRole("button", { name: "Sync now" }));
  fireEvent.changeText(await screen.findByLabelText("Password"), "test-password");

  app.gateway.switches.mode = "normal";
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  expect(app.gateway.store.receivedItems).toMatchObject([{ entityId: assignment.id }]);
});
