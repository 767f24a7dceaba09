import { screen } from "@testing-library/react-native";

import { FAKE_USER } from "../../dev/fake-gateway/row-builders";
import { renderApp } from "./render-app";

it("opens on Connect without an account", async () => {
  const app = await renderApp({ isSignedIn: false });

  expect(await screen.findByLabelText("Gateway address")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/connect");
});

it("keeps the account through a restart while offline", async () => {
  const app = await renderApp({ path: "/profile" });
  await app.setOffline(true);

  await app.restart("/profile");

  expect(await screen.findByText(FAKE_USER.name)).toBeOnTheScreen();
});
