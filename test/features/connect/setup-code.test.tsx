import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { selectAccount } from "@/sync/session/account-slice";

import { renderApp } from "../../support/render-app";

const CONFIRMATION = "Check that this address is your organisation’s before you sign in.";

function buildLink(address: string) {
  return `paraph://connect?server=${encodeURIComponent(address)}`;
}

/** `mountApp` takes a path, which is what the router makes of a link at launch. */
function buildPath(address: string) {
  return `/connect?server=${encodeURIComponent(address)}` as const;
}

async function openScanner({ isGranted = true } = {}) {
  const app = await renderApp({ isSignedIn: false });
  app.adapters.camera.requestPermission.mockResolvedValue(isGranted);
  fireEvent.press(await screen.findByRole("button", { name: "Scan setup code" }));
  await screen.findByRole("button", { name: "Type the address" });
  return app;
}

it("fills in a scanned address without signing in", async () => {
  const app = await openScanner();

  act(() => app.adapters.camera.scanCode(buildLink(app.proxy.url)));

  expect(await screen.findByText("Fake organisation · not encrypted")).toBeOnTheScreen();
  expect(screen.getByLabelText("Gateway address")).toHaveDisplayValue(app.proxy.url);
  expect(app.proxy.requestLog).toEqual(["GET /version"]);
});

it.each(["https://example.test/connect?server=a", "paraph://connect", "WIFI:S:Office;;"])(
  "keeps scanning after the foreign code %s",
  async (text) => {
    const app = await openScanner();

    act(() => app.adapters.camera.scanCode(text));

    expect(screen.getByText(/not a Paraph setup code/)).toBeOnTheScreen();
  },
);

it("offers the settings when the camera is denied", async () => {
  await openScanner({ isGranted: false });

  expect(screen.getByText("No access to the camera")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("fills in the address of the link that launched the app", async () => {
  const app = await renderApp({ isSignedIn: false });
  const address = `${app.proxy.url}/mobile`;

  await app.restart(buildPath(address));

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  expect(screen.getByLabelText("Gateway address")).toHaveDisplayValue(address);
});

it("clears a typed password when a link changes the address", async () => {
  const app = await renderApp({ isSignedIn: false });
  fireEvent.changeText(await screen.findByLabelText("Password"), "test-password");

  act(() => router.navigate(buildPath(app.proxy.url)));

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
});

it("says so when a link has no valid address", async () => {
  await renderApp({ isSignedIn: false, path: buildPath("not an address") });

  expect(await screen.findByText(/has no valid address/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Gateway address")).toHaveDisplayValue("");
});

describe("for a signed-in user", () => {
  it("opens Inbox on the same gateway at launch", async () => {
    const app = await renderApp();

    await app.restart(buildPath(`${app.proxy.url}/other`));

    expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
    expect(selectAccount(app.client.store.getState())?.serverUrl).toBe(app.proxy.url);
  });

  it("stays on the current screen", async () => {
    const app = await renderApp({ path: "/task/new" });

    await act(async () => router.navigate(buildPath(`${app.proxy.url}/other`)));

    expect(app.getPathname()).toBe("/task/new");
  });

  it("does not keep the address for after sign-out", async () => {
    const app = await renderApp();
    await app.restart(buildPath(`${app.proxy.url}/other`));

    await act(() => app.client.signOut());

    expect(await screen.findByLabelText("Gateway address")).toHaveDisplayValue("");
  });
});
