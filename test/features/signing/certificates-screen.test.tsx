import { fireEvent, screen } from "@testing-library/react-native";

import { buildCertificate } from "../../../dev/fake-gateway/row-builders";
import { FAKE_PIN } from "../../fakes/fake-cert-store";
import { renderApp } from "../../support/render-app";
import { submitNewPin } from "./sheet-actions";

const path = "/settings/certificates";
const expiringCertificate = buildCertificate({
  validTo: new Date(Date.now() + 86_400_000).toISOString(),
});

async function openPinChange() {
  await renderApp({ path, hasProviderLicence: true });
  fireEvent.press(await screen.findByRole("button", { name: "Change PIN" }));
}

it("explains the licence and offers no enrolment without one", async () => {
  await renderApp({ path });

  expect(await screen.findByText(/server certificate or a device licence/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Get a certificate" })).toBeNull();
});

it("shows the device certificate once a licence arrives by sync", async () => {
  const app = await renderApp({ path });
  await screen.findByText("No certificates");

  app.gateway.store.deviceStatus.hasProviderLicence = true;
  await app.syncNow();

  expect(await screen.findByText("Device Test CA")).toBeOnTheScreen();
});

it("warns of an expiring certificate in Profile and on its screen", async () => {
  await renderApp({ path: "/profile", rows: { certificates: [expiringCertificate] } });

  fireEvent.press(await screen.findByRole("button", { name: /^Certificates, Expires/ }));

  expect(await screen.findByText(/Your server certificate expires on/)).toBeOnTheScreen();
});

it("changes the PIN", async () => {
  await openPinChange();

  submitNewPin("Current PIN", FAKE_PIN, "111222");

  expect(await screen.findByText("PIN changed")).toBeOnTheScreen();
});

it.each([
  ["000000", "111222", "111222", "Wrong PIN. 4 attempts left."],
  [FAKE_PIN, "1112", "1112", "Enter a PIN of 6 to 12 digits"],
  [FAKE_PIN, "111222", "111223", "The PINs do not match"],
])("refuses the PIN change %s, %s, %s", async (currentPin, pin, repeatedPin, expectedError) => {
  await openPinChange();

  submitNewPin("Current PIN", currentPin, pin, repeatedPin);

  expect(await screen.findByRole("alert", { name: expectedError })).toBeOnTheScreen();
});

it("keeps the certificate when the gateway cannot revoke it", async () => {
  const app = await renderApp({ path, hasProviderLicence: true });
  await app.setOffline(true);

  fireEvent.press(await screen.findByRole("button", { name: "Remove certificate" }));
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(screen.getByText("Device Test CA")).toBeOnTheScreen();
});

it("removes a certificate that the gateway does not know", async () => {
  await renderApp({ path, hasProviderLicence: true });

  fireEvent.press(await screen.findByRole("button", { name: "Remove certificate" }));
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));

  expect(await screen.findByText("No certificates")).toBeOnTheScreen();
});
