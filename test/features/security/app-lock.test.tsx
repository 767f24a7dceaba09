import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { selectAssignments } from "@/sync/views/row-selectors";
import { WindowOverlay } from "@/ui/window-overlay";

import { buildAssignment } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";

const MINUTE_MS = 60_000;
const LOCK_TITLE = "Paraph is locked";
const appStateListeners = new Set<(appState: AppStateStatus) => void>();

type App = Awaited<ReturnType<typeof renderApp>>;

beforeAll(() => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

function setAppState(appState: AppStateStatus) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function leaveAndReturn(app: App, durationMs: number) {
  await setAppState("background");
  await app.advanceTime(durationMs);
  await setAppState("active");
}

/** The user cancels each prompt until a test says otherwise. */
async function renderWithRequiredLock(path = "/") {
  const app = await renderApp({ path });
  app.adapters.biometrics.authenticate.mockResolvedValue("refused");
  app.gateway.store.deviceStatus.isAppLockRequired = true;
  await app.syncNow();
  return app;
}

async function turnLockOn() {
  const app = await renderApp({ path: "/settings/app-lock" });
  fireEvent(await screen.findByRole("switch", { name: "Lock Paraph" }), "valueChange", true);
  await screen.findByRole("switch", { checked: true });
  return app;
}

async function pressUnlock(app: App) {
  app.adapters.biometrics.authenticate.mockResolvedValue("authenticated");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Unlock" })));
}

it("never prompts while the lock is off", async () => {
  const app = await renderApp();

  await leaveAndReturn(app, 60 * MINUTE_MS);

  expect(app.adapters.biometrics.authenticate).not.toHaveBeenCalled();
});

it("shows only the lock at launch once it is turned on", async () => {
  const app = await turnLockOn();
  app.adapters.biometrics.authenticate.mockResolvedValue("refused");

  await app.restart();

  expect(screen.getAllByRole("heading")).toEqual([screen.getByText(LOCK_TITLE)]);
});

it("stays on when the user does not confirm turning it off", async () => {
  const app = await turnLockOn();
  app.adapters.biometrics.authenticate.mockResolvedValue("refused");

  await act(async () => fireEvent(screen.getByRole("switch"), "valueChange", false));

  expect(screen.getByRole("switch")).toBeChecked();
});

it("opens when the passcode was removed and the lock is optional", async () => {
  const app = await turnLockOn();
  app.adapters.biometrics.authenticate.mockResolvedValue("noPasscode");

  await app.restart();

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
});

it.each([
  [MINUTE_MS - 1, false],
  [MINUTE_MS, true],
  [-MINUTE_MS, true],
])("after %i ms in the background, isLocked is %s", async (durationMs, isLocked) => {
  const app = await renderWithRequiredLock();

  await setAppState("background");
  app.adapters.clock.setTime(app.adapters.clock.getTimeMs() + durationMs);
  await setAppState("active");

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

it("does not prompt again when a cancelled prompt returns the app to the foreground", async () => {
  const app = await renderWithRequiredLock();
  await leaveAndReturn(app, MINUTE_MS);

  await leaveAndReturn(app, 2 * MINUTE_MS);

  expect(app.adapters.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it("stays unlocked after a passcode prompt that outlasted the timeout", async () => {
  const app = await renderWithRequiredLock();
  await leaveAndReturn(app, MINUTE_MS);
  await setAppState("background");
  await app.advanceTime(2 * MINUTE_MS);

  await pressUnlock(app);
  await setAppState("active");

  expect(app.adapters.biometrics.authenticate).toHaveBeenCalledTimes(2);
});

it("keeps typed text under the lock", async () => {
  const app = await renderWithRequiredLock("/task/new");
  fireEvent.changeText(await screen.findByLabelText("Subject"), "Check the schedule");
  await leaveAndReturn(app, MINUTE_MS);

  await pressUnlock(app);

  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Check the schedule");
});

it("syncs under the lock", async () => {
  const app = await renderWithRequiredLock();
  app.gateway.store.upsertRows({ assignments: [buildAssignment({ id: "new" })] });

  await leaveAndReturn(app, MINUTE_MS);

  await waitFor(() => expect(selectAssignments(app.client.store.getState()).has("new")).toBe(true));
});

it("hides the content from the app switcher", async () => {
  const app = await renderWithRequiredLock();

  await setAppState("inactive");

  expect(app.adapters.screenPrivacy.setContentHidden).toHaveBeenLastCalledWith(true);
  expect(screen.UNSAFE_queryByType(WindowOverlay)).not.toBeNull();
});

it("cannot be turned off when the administrator requires it", async () => {
  await renderWithRequiredLock("/settings/app-lock");

  expect(await screen.findByText("Your administrator requires this")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { checked: true })).toHaveProp("disabled", true);
});

it("asks for a device passcode until one is set, when the lock is required", async () => {
  const app = await renderWithRequiredLock();
  app.adapters.biometrics.hasPasscode.mockResolvedValue(false);
  await leaveAndReturn(app, 0);
  expect(screen.getByRole("heading")).toHaveTextContent("Set a device passcode");

  app.adapters.biometrics.hasPasscode.mockResolvedValue(true);
  await leaveAndReturn(app, 0);

  expect(screen.getByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
});
