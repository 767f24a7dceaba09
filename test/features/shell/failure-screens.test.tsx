import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../../fakes/fake-adapters";
import { renderApp } from "../../support/render-app";

const mockRenderError = new Error("Render failed");
jest.mock("@/features/profile/change-password-screen", () => ({
  ChangePasswordScreen: () => {
    throw mockRenderError;
  },
}));

it("leads from an unknown link back to the tabs", async () => {
  await renderApp({ path: "/no/such/screen" });

  fireEvent.press(await screen.findByRole("button", { name: "Back to Inbox" }));

  expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen();
});

it("opens the app once unreadable storage can be read again", async () => {
  const adapters = createFakeAdapters();
  const listKeys = jest
    .spyOn(adapters.storage, "listKeys")
    .mockRejectedValue(new Error("I/O error"));
  await renderApp({ adapters, isSignedIn: false });
  await screen.findByText("Could not open your data");

  listKeys.mockRestore();
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Connect to Paraph")).toBeOnTheScreen();
});

describe("when a screen throws while rendering", () => {
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it("reports the error", async () => {
    const app = await renderApp({ path: "/settings/password" });

    await screen.findByText("Something went wrong");

    expect(app.adapters.crashReporter.reportError).toHaveBeenCalledWith(mockRenderError);
  });

  it("leads back to the tabs, not to the screen that threw", async () => {
    await renderApp({ path: "/settings/password" });

    fireEvent.press(await screen.findByRole("button", { name: "Back to Inbox" }));

    expect(await screen.findByRole("tab", { name: "Profile" })).toBeOnTheScreen();
  });
});
