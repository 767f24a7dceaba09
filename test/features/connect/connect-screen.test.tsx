import { fireEvent, screen } from "@testing-library/react-native";

import { GatewayError } from "@/api/gateway-error";
import { syncNoticeValue } from "@/sync/session/session-values";

import { submitConnectForm } from "../../support/connect-form";
import { renderApp } from "../../support/render-app";

it("opens Connect in place of any other route while signed out", async () => {
  await renderApp({ isSignedIn: false, path: "/settings/password" });

  expect(await screen.findByText("Connect to Paraph")).toBeOnTheScreen();
});

it("names each empty field", async () => {
  await renderApp({ isSignedIn: false });

  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Enter the gateway address")).toBeOnTheScreen();
  expect(screen.getByText("Enter your login")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password")).toBeOnTheScreen();
});

it("shows the organisation once the address is typed", async () => {
  const app = await renderApp({ isSignedIn: false });

  fireEvent.changeText(await screen.findByLabelText("Gateway address"), app.proxy.url);

  expect(await screen.findByText("Fake organisation · not encrypted")).toBeOnTheScreen();
});

it.each([
  ["401", "Wrong credentials"],
  ["403", "Licence exhausted"],
  ["offline", "Server unreachable"],
] as const)("keeps the input and explains gateway mode %s", async (mode, message) => {
  const app = await renderApp({ isSignedIn: false });
  app.gateway.switches.mode = mode;

  await submitConnectForm(app.proxy.url);

  expect(await screen.findByRole("alert", { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("test-password");
});

it("resumes an interrupted initial sync on Retry", async () => {
  const app = await renderApp({ isSignedIn: false });
  app.proxy.setFault("unavailable", { route: /GET \/sync/ });
  await submitConnectForm(app.proxy.url);
  await screen.findByText("The download stopped");

  app.proxy.setFault(null);
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen();
});

it("signs in with a new password in place of a one-time one", async () => {
  const app = await renderApp({ isSignedIn: false });
  const signIn = jest
    .spyOn(app.client, "signIn")
    .mockRejectedValueOnce(new GatewayError("password_change_required"));
  await submitConnectForm(app.proxy.url);

  fireEvent.changeText(await screen.findByLabelText("New password"), "my own password");
  fireEvent.changeText(screen.getByLabelText("Repeat the new password"), "my own password");
  fireEvent.press(screen.getByRole("button", { name: "Save and sign in" }));

  await screen.findByRole("tab", { name: "Profile" });
  expect(signIn).toHaveBeenLastCalledWith({
    serverUrl: app.proxy.url,
    login: "anna",
    password: "test-password",
    newPassword: "my own password",
  });
});

it("tells the user that an administrator erased the device", async () => {
  const app = await renderApp({ isSignedIn: false });

  await app.client.storedValues.setValue(syncNoticeValue, "deviceWiped");

  expect(await screen.findByText(/administrator erased/)).toBeOnTheScreen();
});

it("keeps the chosen language after a restart", async () => {
  const app = await renderApp({ isSignedIn: false });
  fireEvent.press(await screen.findByRole("radio", { name: "Русский" }));
  await screen.findByText("Вход в Параф");

  await app.restart();

  expect(await screen.findByText("Вход в Параф")).toBeOnTheScreen();
});
