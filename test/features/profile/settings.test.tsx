import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "../../support/render-app";

async function submitPasswords(newPassword: string, confirmation: string) {
  fireEvent.press(await screen.findByRole("button", { name: "Change password" }));
  fireEvent.changeText(await screen.findByLabelText("Current password"), "test-password");
  fireEvent.changeText(screen.getByLabelText("New password"), newPassword);
  fireEvent.changeText(screen.getByLabelText("Repeat the new password"), confirmation);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
}

it("applies the chosen theme to the system's dialogs too", async () => {
  const app = await renderApp({ path: "/profile" });

  fireEvent.press(await screen.findByRole("button", { name: "Theme, System" }));
  fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));

  await screen.findByRole("button", { name: "Theme, Dark" });
  expect(app.adapters.appearance.setTheme).toHaveBeenLastCalledWith("dark");
});

it("changes the password and returns to Profile", async () => {
  const app = await renderApp({ path: "/profile" });

  await submitPasswords("my own password", "my own password");

  await screen.findByText("Password changed");
  expect(app.getPathname()).toBe("/profile");
});

it("refuses a confirmation that differs", async () => {
  await renderApp({ path: "/profile" });

  await submitPasswords("my own password", "my own pasword");

  expect(await screen.findByText("The passwords do not match")).toBeOnTheScreen();
});

it("keeps the typed passwords when the gateway is unreachable", async () => {
  const app = await renderApp({ path: "/profile" });
  await app.setOffline(true);

  await submitPasswords("my own password", "my own password");

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("my own password");
});
