import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SoftwareCertStore } from "@/platform/software-cert-store/software-cert-store";
import { selectAccount } from "@/sync/session/account-slice";

import { createFakeAdapters } from "../fakes/fake-adapters";
import { openSignSheet, signWithPin, submitNewPin } from "../features/signing/sheet-actions";
import { mountApp } from "../support/mount-app";
import { importDocument, verifyDocumentSignatures } from "../support/signing";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

const PIN = "135790";

let gateway: TestGateway;

beforeAll(async () => {
  gateway = await startTestGateway();
  await gateway.runCommand("ca:create", "Acceptance CA");
});

afterAll(() => gateway.stop());

/** Enrols a certificate with the production `CertStore`, through the Certificates screen. */
async function startEnrolledApp() {
  const user = await createEmployee(gateway);
  const documentId = await importDocument(gateway, { authorId: user.id });
  const adapters = createFakeAdapters();
  adapters.createCertStore = (getAccount) => new SoftwareCertStore(adapters, getAccount);
  const app = await mountApp(gateway.url, { user, adapters, path: "/settings/certificates" });
  const { deviceId } = selectAccount(app.client.store.getState())!;
  await gateway.runCommand("provider-licence:assign", deviceId);
  await app.syncNow();
  fireEvent.press(await screen.findByRole("button", { name: "Get a certificate" }));
  submitNewPin("Account password", user.password, PIN);
  await screen.findByText("The certificate is ready");
  return { app, user, deviceId, documentId };
}

it("lists only server certificates, with the licence note, on a device without a licence", async () => {
  const { app, user, deviceId, documentId } = await startEnrolledApp();
  await Promise.all([
    gateway.runCommand("certificate:issue", user.login),
    gateway.runCommand("provider-licence:release", deviceId),
  ]);
  await app.syncNow();
  await app.restart(`/document/${documentId}`);

  await openSignSheet();

  expect(screen.getAllByRole("radio", { name: /Acceptance CA/ })).toEqual([
    screen.getByRole("radio", { name: /Server/ }),
  ]);
  expect(screen.getByText(/needs a device licence/)).toBeOnTheScreen();
});

it("signs on a licensed device, and OpenSSL verifies the result", async () => {
  const { app, documentId } = await startEnrolledApp();
  await app.restart(`/document/${documentId}`);
  await openSignSheet();

  signWithPin(PIN);
  await screen.findByText("Signature pending");
  await app.advanceTime(5000);
  await app.syncNow();

  await screen.findByText(/^Valid · version 1/);
  expect(await verifyDocumentSignatures(gateway, documentId)).toBe(1);
});

it("revokes the certificate and erases its key when the user removes it", async () => {
  const { app, user } = await startEnrolledApp();

  fireEvent.press(await screen.findByRole("button", { name: "Remove certificate" }));
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));

  await waitFor(async () =>
    expect(await app.adapters.secureStorage.readValue("deviceKeys")).toBeNull(),
  );
  expect(JSON.parse(await gateway.runCommand("certificate:list", user.login))).toMatchObject([
    { isRevoked: true },
  ]);
});
